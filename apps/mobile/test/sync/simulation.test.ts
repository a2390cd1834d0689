import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, entityNames, groupBy, mayOnTask } from '@crewlark/core';
import { expect, it } from 'vitest';
import { createTeam, hire } from '../../../server/test/support/people';
import { useServer } from '../../../server/test/support/server';
import { phoneOf } from './support/phone';
import { createDice, randomSteps } from './support/randomWork';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 3);
const CHANGES = Number(process.env.SIMULATION_CHANGES ?? 400);

const server = useServer();

const byId = (rows = []) => Object.fromEntries(rows.map((row) => [row.id, row]));
const sum = (numbers) => numbers.reduce((total, each) => total + each, 0);

function injectFaults(phone, dice) {
  phone.network.fate = () => dice.pick(['lost', 'reply lost', 'repeated', ...Array(9)]);
  phone.disk.fails = (_, key) => !key?.startsWith('crewlark.') && dice.percent(1);
}

/** Changes that a crash may take are only those that the app has said it could not store. */
async function crash(phone, ledger) {
  await nextTurn();
  const stored = phone.storedKeys('outbox').map((key) => key.split('/').at(-1));
  const { storageFails, outbox, refused } = phone.state;
  refused.forEach(({ changeId }) => ledger.told.add(changeId));
  if (storageFails) {
    const unstored = outbox.map(({ changeId }) => changeId).filter((id) => !stored.includes(id));
    [...unstored, ...stored.filter((id) => !ledger.made.has(id))].forEach((id) =>
      ledger.atRisk.add(id),
    );
  }
  await phone.restart();
}

async function work(phones, dice, ledger) {
  let syncs = [];
  while (ledger.made.size < CHANGES) {
    const phone = dice.pick(phones);
    const { editor, seat } = phone.replica;
    const steps = randomSteps(dice, {
      rows: phone.state.rows,
      now: editor.now(),
      memberId: seat.memberId,
    });
    const undoable = dice.percent(10);
    const { changeId } = editor.commit(steps, { undoable });
    const queued = phone.state.outbox.some((entry) => entry.changeId === changeId);
    if (queued && !(undoable && dice.percent(50) && editor.undo(changeId)))
      ledger.made.add(changeId);

    if (dice.percent(phone.network.offline ? 8 : 4)) phone.network.offline = !phone.network.offline;
    if (dice.percent(2)) await crash(phone, ledger);
    if (dice.percent(15)) syncs.push(dice.pick(phones).sync());
    if (syncs.length >= 3) await Promise.all(syncs).then(() => (syncs = []));
    await nextTurn();
  }
}

async function comeToRest(phones) {
  for (const phone of phones) {
    Object.assign(phone.network, { offline: false, fate: () => undefined });
    phone.disk.fails = () => false;
    phone.replica.editor.release();
    phone.emit('foreground');
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
}

async function expectPermittedView(phone, everything) {
  const { changes } = await phone.person.pull();
  expect(phone.state.outbox).toEqual([]);
  for (const entity of entityNames)
    expect(byId(phone.state.rows.all(entity)), entity).toEqual(byId(changes[entity]));

  const member = everything.get('member', phone.person.id);
  const visible = everything
    .all('task')
    .filter((task) => mayOnTask(everything, member, 'see', task));
  expect(byId(changes.task)).toEqual(byId(visible));
}

async function expectOneOutcomeEach(phones, { made, told, atRisk }) {
  const { rows } = await server.runtime.pool.query(
    'SELECT change_id AS id, error FROM change_receipt WHERE workspace_id = $1',
    [phones[0].person.workspaceId],
  );
  const certain = (ids) => new Set([...ids].filter((id) => !atRisk.has(id)));
  const refusals = phones.flatMap((phone) => phone.state.refused.map(({ changeId }) => changeId));
  expect(certain(rows.map(({ id }) => id))).toEqual(certain(made));
  expect(refusals).toHaveLength(new Set(refusals).size);
  expect(certain([...told, ...refusals])).toEqual(
    certain(rows.filter(({ error }) => error).map(({ id }) => id)),
  );
}

function expectRulesHeld(rows) {
  const twice = (list, field) =>
    [...groupBy(list, (row) => row[field]).values()].filter((same) => same.length > 1);
  expect(twice(rows.all('pointsEntry'), 'taskId')).toEqual([]);
  expect(twice(rows.all('task'), 'previousTaskId')).toEqual([]);
  for (const { id, points } of rows.all('member')) {
    const own = (entity) => rows.all(entity).filter(({ memberId }) => memberId === id);
    expect(sum(own('pointsEntry').map(({ amount }) => amount))).toBe(points);
    expect(sum(own('monthTotal').map((total) => total.points))).toBe(points);
    const shifts = own('shift').filter(({ status }) => status !== 'declined');
    expect(
      shifts.filter((a) =>
        shifts.some((b) => a !== b && a.startAt < b.endAt && b.startAt < a.endAt),
      ),
    ).toEqual([]);
  }
  for (const { id, postponeCount } of rows.all('task')) {
    const delays = rows
      .list('activity', id)
      .filter(({ kind }) => kind === 'skipped' || kind === 'postponed');
    expect(delays).toHaveLength(postponeCount);
  }
}

const seeds = Array.from({ length: SEEDS }, (_, index) => index + 1);

it.each(seeds)(
  'five faulty devices lose nothing and agree at rest (seed %i)',
  { timeout: 600_000 },
  async (seed) => {
    const dice = createDice(seed);
    const team = await createTeam(server);
    const people = [...Object.values(team), await hire(team.owner, 'employee', 'Cleo')];
    const phones = await Promise.all(
      people.map((person) => phoneOf(person, { clockError: dice.pick([-DAY, 0, DAY]) })),
    );
    const ledger = { made: new Set(), told: new Set(), atRisk: new Set() };

    phones.forEach((phone) => injectFaults(phone, dice));
    await work(phones, dice, ledger);
    await comeToRest(phones);

    await expectOneOutcomeEach(phones, ledger);
    const everything = phones[0].state.rows;
    expectRulesHeld(everything);
    for (const phone of phones) {
      await expectPermittedView(phone, everything);
      await phone.putAway();
      phone.network.offline = true;
      await phone.restart();
      await expectPermittedView(phone, everything);
    }
  },
);
