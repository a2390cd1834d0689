import type { Change } from '../contract/sync';
import { Overlay } from '../rows/overlay';
import { type Write, writesOf } from '../rows/rows';
import type { Snapshot } from '../rows/snapshot';
import { applyChange } from './applyChange';
import type { Context } from './transaction';

/** Writes as a device holds them: rules also make notices for others, which it never receives. */
export function withOwnWrites(rows: Snapshot, actorId: string | null, writes: Write[]): Snapshot {
  const forOthers = new Set<Write>(
    writesOf(writes, 'notice').filter(({ row }) => row && row.memberId !== actorId),
  );
  return rows.with(writes.filter((write) => !forOthers.has(write)));
}

/**
 * What a device shows: its confirmed rows with its unsent changes applied over them. A change
 * that no longer fits is passed over here, and the server has the last word on it.
 */
export function replay(
  confirmed: Snapshot,
  context: Context,
  changes: readonly Change[],
): Snapshot {
  const overlay = new Overlay(confirmed);
  for (const change of changes) {
    const outcome = applyChange(overlay, context, change);
    if (outcome.status === 'applied') outcome.writes.forEach((write) => overlay.write(write));
  }
  return withOwnWrites(confirmed, context.actorId, overlay.writes());
}
