import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { awaitsWork, editRow, MINUTE, startSteps } from '@crewlark/core';
import { newJpeg } from '../../../../server/test/support/proof';
import { waitUntil } from '../../../../server/test/support/waitUntil';
import { generateSteps } from './randomWork';

const CONCURRENT_SYNC_COUNT = 3;

/** Drives random work and faults on `phones`, and records in `ledger` what each device promised. */
export class Simulation {
  ledger = {
    changeIds: new Set(),
    submissionIds: new Set(),
    /** Reported to the user as refused. */
    refusedIds: new Set(),
    /** Pending in a crash while the app was warning that storage fails, so of unknown outcome. */
    unstoredIds: new Set(),
  };

  constructor({ server, phones, random }) {
    Object.assign(this, { server, phones, random });
  }

  /** Runs until the total number of changes reaches `changeCount`. */
  async runUntil(changeCount) {
    const { server, phones, random, ledger } = this;
    phones.forEach((phone) => this.injectFaults(phone));
    const pendingSyncs = [];
    while (ledger.changeIds.size < changeCount) {
      const phone = random.pick(phones);
      const { network } = phone;
      this.commitRandomChange(phone);
      if (random.hasChance(3)) await this.submitProof(phone);
      if (random.hasChance(network.offline ? 8 : 4)) network.offline = !network.offline;
      if (random.hasChance(2)) await this.crashApp(phone);
      // Expires every access token.
      if (random.hasChance(1)) server.travelBy(30 * MINUTE);
      if (random.hasChance(15)) pendingSyncs.push(random.pick(phones).sync());
      if (pendingSyncs.length >= CONCURRENT_SYNC_COUNT) await Promise.all(pendingSyncs.splice(0));
      await yieldToEventLoop();
    }
  }

  /** Removes all faults, and syncs until every device is up to date with an empty outbox. */
  async settleDevices() {
    const { phones } = this;
    for (const phone of phones) {
      Object.assign(phone.network, { offline: false, fate: () => undefined });
      phone.disk.fails = () => false;
      phone.replica.editor.release();
    }
    const syncAndListUnsent = async () => {
      phones.forEach((phone) => phone.emit('foreground'));
      await Promise.all(phones.map((phone) => phone.sync()));
      return phones.flatMap((phone) => phone.state.outbox);
    };
    await waitUntil(syncAndListUnsent).toEqual([]);
    for (const phone of phones) await phone.network.waitUntilIdle();
    for (const phone of phones) {
      await phone.sync();
      await phone.person.refresh();
      this.recordRefusals(phone);
    }
  }

  injectFaults({ network, disk }) {
    const { random } = this;
    network.fate = () => random.hasChance(25) && random.pick(['lost', 'reply lost', 'repeated']);
    disk.fails = (_, key) => !key?.startsWith('crewlark.') && random.hasChance(1);
  }

  commitChange(phone, steps, { undoable = false, undo = false } = {}) {
    const { editor } = phone.replica;
    const { changeId } = editor.commit(steps, { undoable });
    if (undo) editor.undo(changeId);
    if (phone.state.outbox.some((entry) => entry.changeId === changeId))
      this.ledger.changeIds.add(changeId);
  }

  commitRandomChange(phone) {
    const { random } = this;
    const { editor, seat, rows } = phone.replica;
    const steps = generateSteps(random, { rows, now: editor.now(), memberId: seat.memberId });
    const undoable = random.hasChance(10);
    this.commitChange(phone, steps, { undoable, undo: undoable && random.hasChance(50) });
  }

  async submitProof(phone) {
    const { rows, proofs } = phone.replica;
    const task = this.random.pick(
      rows.all('task').filter((row) => row.photoRequired && awaitsWork(row)),
    );
    if (!task) return;
    const ticks = rows
      .list('checklist', task.id)
      .map(({ id }) => editRow('checklistItem', id, { done: true }));
    this.commitChange(phone, [...startSteps(task), ...ticks]);

    const photo = { jpeg: await newJpeg(), source: 'camera' };
    const emptyDraft = { taskId: task.id, submissionId: randomUUID(), photos: [] };
    // An injected storage failure rejects `put`, and the user then has nothing to send.
    const draft = await proofs.drafts.put(emptyDraft, 0, photo).catch(() => undefined);
    if (!draft) return;
    await proofs.drafts.send(draft);
    this.ledger.submissionIds.add(draft.submissionId);
  }

  async crashApp(phone) {
    await yieldToEventLoop();
    this.recordRefusals(phone);
    if (phone.state.storageFails) this.recordUnstoredChanges(phone);
    await phone.restart();
  }

  recordRefusals(phone) {
    phone.state.refused.forEach(({ changeId }) => this.ledger.refusedIds.add(changeId));
  }

  recordUnstoredChanges(phone) {
    const { changeIds, submissionIds, unstoredIds } = this.ledger;
    const storedIds = phone.storedKeys('outbox').map((key) => key.split('/').at(-1));
    const queuedIds = phone.state.outbox.map(({ changeId }) => changeId);
    const unstoredEntries = queuedIds.filter((id) => !storedIds.includes(id));
    const unstoredUndos = storedIds.filter((id) => !changeIds.has(id) && !submissionIds.has(id));
    [...unstoredEntries, ...unstoredUndos].forEach((id) => unstoredIds.add(id));
  }
}
