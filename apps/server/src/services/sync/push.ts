import {
  applyChange,
  type Change,
  type ChangeResult,
  type Context,
  editSchema,
  field,
  groupBy,
  Overlay,
  refusalError,
  type Rows,
  type Write,
} from '@crewlark/core';
import { z } from 'zod';
import { isBadData } from '../../db/faults';
import { loadReceipts, type Receipt } from '../../db/sync/load';
import { noAccess } from '../../errors';
import type { Runtime } from '../../runtime';
import { LoadedRows } from './loadedRows';
import { type Actor, contextOf, writing } from './writing';

type Sent = Change<unknown>;

const labelled = z.object({ changeId: z.string().max(100) });
const target = editSchema.pick({ entity: true, id: true });

const withoutId = refusalError({
  reason: 'malformed',
  field: 'changeId',
  problem: 'Must be a UUID',
});
const unstorable = refusalError({ reason: 'malformed' });

function applyInOrder(
  rows: Rows,
  context: Context,
  changes: Sent[],
): { receipts: Receipt[]; writes: Write[]; exceptions: unknown[] } {
  if (!rows.get('member', context.actorId)?.active) throw noAccess();
  const overlay = new Overlay(rows);
  const exceptions: unknown[] = [];
  const receipts = changes.map((change): Receipt => {
    const outcome = applyChange(overlay, context, change);
    if ('exception' in outcome) exceptions.push(outcome.exception);
    if (outcome.status === 'refused') return { changeId: change.changeId, error: outcome.error };
    outcome.writes.forEach((write) => overlay.write(write));
    return { changeId: change.changeId, error: null };
  });
  return { receipts, writes: overlay.writes(), exceptions };
}

/** Applies the changes that have no receipt yet, in one transaction. */
const applyTogether = (runtime: Runtime, actor: Actor, changes: Sent[]): Promise<Receipt[]> =>
  writing(runtime, async (writer) => {
    const lock = await writer.lock(actor.workspaceId);
    const ids = changes.map(({ changeId }) => changeId);
    const earlier = await loadReceipts(writer.db, actor.workspaceId, ids);
    const repeated = new Set(earlier.map(({ changeId }) => changeId));
    const fresh = changes.filter(({ changeId }) => !repeated.has(changeId));

    const loaded = new LoadedRows(writer.db, actor.workspaceId);
    // Asking now for the rows that the edits name saves a round of the rules.
    for (const edit of fresh.flatMap(({ edits }) => edits)) {
      const { data } = target.safeParse(edit);
      if (data) loaded.get(data.entity, data.id);
    }
    const context = contextOf(runtime, actor);
    const { receipts, writes, exceptions } = await loaded.settle((rows) =>
      applyInOrder(rows, context, fresh),
    );
    exceptions.forEach((exception) => runtime.log.error(exception));
    await writer.save(lock, writes, receipts);
    return [...earlier, ...receipts];
  });

/** If the database refuses what the rules let through, finds that change and refuses it alone. */
async function applyAroundFaults(
  runtime: Runtime,
  actor: Actor,
  changes: Sent[],
): Promise<Receipt[]> {
  try {
    return await applyTogether(runtime, actor, changes);
  } catch (error) {
    if (!isBadData(error)) throw error;
    if (changes.length > 1) {
      const half = Math.ceil(changes.length / 2);
      const first = await applyAroundFaults(runtime, actor, changes.slice(0, half));
      return [...first, ...(await applyAroundFaults(runtime, actor, changes.slice(half)))];
    }
    runtime.log.error(error);
    const receipts = changes.map(({ changeId }) => ({ changeId, error: unstorable }));
    await writing(runtime, async (writer) =>
      writer.save(await writer.lock(actor.workspaceId), [], receipts),
    );
    return receipts;
  }
}

/** Applies a queue of edits, change by change. One that is refused does not stop the rest. */
export async function push(
  runtime: Runtime,
  actor: Actor,
  edits: readonly unknown[],
): Promise<ChangeResult[]> {
  const labelOf = (edit: unknown): string => labelled.safeParse(edit).data?.changeId ?? '';
  const changes = [...groupBy(edits, (edit) => labelOf(edit).toLowerCase())].map(
    ([changeId, itsEdits]): Sent => ({ changeId, edits: itsEdits }),
  );
  const identified = changes.filter(({ changeId }) => field.id.safeParse(changeId).success);
  const receipts = identified.length > 0 ? await applyAroundFaults(runtime, actor, identified) : [];
  const receiptOf = new Map(receipts.map((receipt) => [receipt.changeId, receipt]));

  return changes.map((change) => {
    const changeId = labelOf(change.edits[0]);
    const { error } = receiptOf.get(change.changeId) ?? { error: withoutId };
    return error ? { changeId, status: 'refused', error } : { changeId, status: 'applied' };
  });
}
