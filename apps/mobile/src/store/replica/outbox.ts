import {
  editSchema,
  field,
  photoSources,
  type RefusalDetails,
  type Rows,
  type Write,
} from '@crewlark/core';
import { z } from 'zod';
import type { Failure } from '@/services/failure';

// Entries are stored on the device, so every later release has to read these shapes.

export const outboxEntry = z.object({
  changeId: field.id,
  at: field.instant,
  edits: z.array(editSchema).readonly(),
  /** What people call the thing that it changes, for messages. */
  title: z.string().optional(),
  /** The main tasks that it touches. Entries that share one reach the server in order. */
  taskIds: z.array(field.id),
  /** It can be undone, and is not sent, before this time by the device's clock. */
  heldUntil: z.number().optional(),
  /** Photos to upload in place of edits. The change's id is the submission's. */
  proof: z
    .object({
      taskId: field.id,
      source: z.enum(photoSources),
      takenAt: field.instant,
      fileRefs: z.array(z.string()),
    })
    .optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntry>;

export type ProofEntry = OutboxEntry & Required<Pick<OutboxEntry, 'proof'>>;

export const isProof = <Entry extends OutboxEntry>(entry: Entry): entry is Entry & ProofEntry =>
  entry.proof !== undefined;

export interface Rejection extends Failure {
  details?: Partial<RefusalDetails & { retryAfter: number }>;
}

/** It keeps its edits and photos until it is dismissed, so nothing typed or shot is lost. */
export const refusedEntry = outboxEntry.extend({
  refusal: z.custom<Rejection>((value) => z.object({ code: z.string() }).safeParse(value).success),
});
export type RefusedEntry = z.infer<typeof refusedEntry>;

export const mainTaskId = (rows: Rows, taskId: string): string =>
  rows.get('task', taskId)?.parentTaskId ?? taskId;

/** Says what a change is about, from the rows that it writes. */
export function subjectOf(
  rows: Rows,
  writes: readonly Write[],
): Pick<OutboxEntry, 'title' | 'taskIds'> {
  const taskIds = new Set<string>();
  let title: string | undefined;
  for (const write of writes) {
    const row = write.before ?? write.row;
    if (!row) continue;
    if ('parentTaskId' in row) taskIds.add(row.parentTaskId ?? row.id);
    if ('title' in row) title ??= row.title;
    else if ('clientName' in row) title ??= row.clientName;
    else if ('name' in row) title ??= row.name;
    else if ('taskId' in row && row.taskId) {
      taskIds.add(mainTaskId(rows, row.taskId));
      title ??= rows.get('task', row.taskId)?.title;
    }
  }
  return { title, taskIds: [...taskIds] };
}
