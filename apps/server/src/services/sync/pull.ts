import { type Entity, limits, windowAt } from '@crewlark/core';
import { type Db, inSnapshot } from '../../db/query';
import {
  type Range,
  readChanged,
  readHead,
  readHeld,
  readTombstones,
  type Slice,
  type Source,
  sources,
} from '../../db/sync/pull';
import type { Viewer } from '../../db/sync/views';
import { heldTasks } from '../../db/sync/window';
import { noAccess } from '../../errors';
import type { Runtime } from '../../runtime';
import type { Caller } from '../accounts/identify';
import { type PullFrom, toPageToken } from './pageToken';
import type { RawPull } from './reply';

/** Adds part of one source to the page, and says how far it got. */
type Reader = (
  source: Source,
  range: Range,
) => Promise<Pick<Slice, 'count' | 'byteCount' | 'last'>>;

const THE_BEGINNING = '-infinity';

function addSlice(page: RawPull, entity: Entity, slice: Slice): Slice {
  if (slice.json) page.changes[entity] = slice.json;
  if (slice.hidden) page.removed[entity] = slice.hidden.concat(page.removed[entity] ?? []);
  return slice;
}

const changesReader =
  (db: Db, viewer: Viewer, { page, since }: { page: RawPull; since: string }): Reader =>
  async (source, range) => {
    if (source !== 'tombstone') {
      return addSlice(
        page,
        source,
        await readChanged(db, viewer, { ...range, entity: source, since }),
      );
    }
    const tombstones = await readTombstones(db, viewer, { ...range, since });
    for (const { entity, id } of tombstones) (page.removed[entity] ??= []).push(id);
    const last = tombstones[range.limit - 1];
    return { count: tombstones.length, byteCount: 0, last: last ? [last.stamp, last.id] : null };
  };

async function freshCopyReader(db: Db, viewer: Viewer, page: RawPull): Promise<Reader> {
  const window = windowAt(page.now);
  const held = await heldTasks(db, viewer, window);
  return async (entity, range) =>
    entity === 'tombstone'
      ? { count: 0, byteCount: 0, last: null }
      : addSlice(page, entity, await readHeld(db, viewer, { ...range, entity, window, held }));
}

const emptyPage = (cursor: string, now: string): RawPull => ({
  cursor,
  now,
  reset: false,
  next: null,
  changes: {},
  removed: {},
});

async function readPage(
  db: Db,
  caller: Viewer,
  from: PullFrom & { now: string },
): Promise<RawPull> {
  const { since, now } = from;
  const head = await readHead(db, caller, since ?? THE_BEGINNING);
  if (!head) throw noAccess();
  if (since && head.stale && !from.cursor) return readPage(db, caller, { now });

  const viewer = { ...caller, role: head.role };
  const page = { ...emptyPage(from.cursor ?? head.cursor, now), reset: !since && !from.cursor };
  const read = since
    ? changesReader(db, viewer, { page, since })
    : await freshCopyReader(db, viewer, page);
  const first = from.source ? sources.indexOf(from.source) : 0;
  let remainingRows: number = limits.rowsPerPage;
  let remainingBytes = limits.bytesPerPage;
  for (const source of sources.filter((_, index) => index >= first && head.touched[index])) {
    const after = source === from.source ? from.after : undefined;
    const range = { after, limit: remainingRows, maxBytes: remainingBytes };
    const { count, byteCount, last } = await read(source, range);
    if (last)
      return { ...page, next: toPageToken({ since, cursor: page.cursor, source, after: last }) };
    remainingRows -= count;
    remainingBytes -= byteCount;
  }
  return page;
}

/** One page of what the member's device lacks, read from one snapshot. */
export const pull = (runtime: Runtime, caller: Viewer, from: PullFrom): Promise<RawPull> =>
  inSnapshot(runtime.pool, (db) => readPage(db, caller, { ...from, now: runtime.clock() }));

/** Identifying the caller has read the clock, so a device that is up to date costs nothing more. */
export const pullUnlessCurrent = async (
  runtime: Runtime,
  caller: Caller,
  since?: string,
): Promise<RawPull> =>
  since === caller.cursor ? emptyPage(since, runtime.clock()) : pull(runtime, caller, { since });
