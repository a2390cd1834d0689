import { type Change, limits } from '@crewlark/core';
import { isProof, type OutboxEntry, type ProofEntry } from '../replica/outbox';

// A character takes at most three bytes in UTF-8.
const MOST_CHARACTERS = limits.bytesPerPush / 3 - 1000;

const lengthOf = ({ edits }: Change): number => JSON.stringify(edits).length;

export const fitsOnePush = (change: Change): boolean =>
  change.edits.length <= limits.editsPerPush && lengthOf(change) <= MOST_CHARACTERS;

/**
 * The entries that the next push carries. Photos go by a call of their own: they hold up the later
 * edits of their own task, and nothing else.
 */
export function nextBatch(outbox: readonly OutboxEntry[], mostEntries: number): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  const heldUp = new Set<string>();
  let edits = 0;
  let characters = 0;
  for (const entry of outbox) {
    if (entry.proof || entry.heldUntil || entry.taskIds.some((id) => heldUp.has(id))) {
      entry.taskIds.forEach((id) => heldUp.add(id));
      continue;
    }
    edits += entry.edits.length;
    characters += lengthOf(entry);
    if (batch.length >= mostEntries || edits > limits.editsPerPush || characters > MOST_CHARACTERS)
      break;
    batch.push(entry);
  }
  return batch;
}

/** The proofs whose task has no earlier entry waiting. */
export function readyProofs(outbox: readonly OutboxEntry[]): ProofEntry[] {
  const ready: ProofEntry[] = [];
  const waiting = new Set<string>();
  for (const entry of outbox) {
    if (isProof(entry) && !entry.taskIds.some((id) => waiting.has(id))) ready.push(entry);
    entry.taskIds.forEach((id) => waiting.add(id));
  }
  return ready;
}
