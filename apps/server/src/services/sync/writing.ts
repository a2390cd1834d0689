import { randomUUID } from 'node:crypto';
import { type Context, transact, type Transaction, type Write, writesOf } from '@crewlark/core';
import { markLoose } from '../../db/proof/photos';
import { type Db, inTransaction } from '../../db/query';
import { advanceClock } from '../../db/sync/clock';
import type { Receipt } from '../../db/sync/load';
import { type Lock, saveWrites } from '../../db/sync/save';
import { assertApplied, noAccess } from '../../errors';
import type { PhotoRef } from '../../ports';
import type { Runtime } from '../../runtime';
import { removeLoosePhotos } from '../proof/files';
import { updateAudiences } from './audience';
import { LoadedRows } from './loadedRows';

/** The workspace to write to, and the member who acts. Without one, Crewlark itself does. */
export interface Actor {
  workspaceId: string;
  memberId?: string;
}

/** Pure, since it is run again until all that it reads is loaded. */
export type RuleToRun<T> = (tx: Transaction) => T;

export const contextOf = (runtime: Runtime, { workspaceId, memberId }: Actor): Context => ({
  workspaceId,
  actorId: memberId ?? null,
  now: runtime.clock(),
});

async function evaluate<T>(
  db: Db,
  context: Context,
  rule: RuleToRun<T>,
): Promise<{ value: T; writes: Write[] }> {
  const cause = { ...context, causeId: randomUUID() };
  const outcome = await new LoadedRows(db, context.workspaceId).settle((rows) =>
    transact(rows, cause, rule),
  );
  assertApplied(outcome);
  return outcome;
}

const deletedPhotos = (writes: Write[]): PhotoRef[] =>
  writesOf(writes, 'proofPhoto').flatMap(({ before, row }) => (before && !row ? before : []));

/** A database transaction that writes synced rows. Nothing else may write them. */
class Writer {
  readonly saved: { workspaceId: string; writes: Write[] }[] = [];

  constructor(
    private readonly runtime: Runtime,
    readonly db: Db,
  ) {}

  /** Others wait from here until the commit, so keep mail, models and images out of it. */
  async lock(workspaceId: string): Promise<Lock> {
    const stamp = await advanceClock(this.db, workspaceId, this.runtime.clock());
    if (!stamp) throw noAccess();
    return { db: this.db, workspaceId, stamp };
  }

  async save(lock: Lock, writes: Write[], receipts: Receipt[] = []): Promise<void> {
    await saveWrites(lock, writes, receipts);
    await updateAudiences(lock, writes);
    await markLoose(this.db, deletedPhotos(writes), this.runtime.clock());
    if (writes.length > 0) this.saved.push({ workspaceId: lock.workspaceId, writes });
  }

  async run<T>(actor: Actor, rule: RuleToRun<T>): Promise<T> {
    const lock = await this.lock(actor.workspaceId);
    const { value, writes } = await evaluate(this.db, contextOf(this.runtime, actor), rule);
    await this.save(lock, writes);
    return value;
  }
}

/** Runs `work` in one transaction and, once it is committed, announces what it wrote. */
export async function writing<T>(
  runtime: Runtime,
  work: (writer: Writer) => Promise<T>,
): Promise<T> {
  const { result, saved } = await inTransaction(runtime.pool, async (db) => {
    const writer = new Writer(runtime, db);
    return { result: await work(writer), saved: writer.saved };
  });
  for (const { workspaceId, writes } of saved) {
    runtime.events.emit('written', workspaceId, writes);
    await removeLoosePhotos(runtime, deletedPhotos(writes));
  }
  return result;
}

/** Runs one of core's rules and stores what it writes. A refusal is thrown as an `ApiError`. */
export const runRule = <T>(runtime: Runtime, actor: Actor, rule: RuleToRun<T>): Promise<T> =>
  writing(runtime, (writer) => writer.run(actor, rule));

/** Runs a rule for its answer alone: it takes no lock and stores nothing. */
export const tryRule = async <T>(runtime: Runtime, actor: Actor, rule: RuleToRun<T>): Promise<T> =>
  (await evaluate(runtime.pool, contextOf(runtime, actor), rule)).value;
