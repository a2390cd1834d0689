import { z } from 'zod';
import { changedFields, createRow, deleteRow, editRow, type Step } from '../changes/steps';
import { id, text } from '../entities/fields';
import { limits } from '../limits';
import type { Rows } from '../rows/rows';
import { byOrder } from '../rules/tasks/state';

const draftItem = z.object({ id, text: text(limits.checklistText) });
export type DraftItem = z.infer<typeof draftItem>;

/** A checklist while it is being edited. An item that was emptied is dropped. */
export const checklistDraft = z
  .array(draftItem)
  .overwrite((items) => items.filter((item) => item.text !== ''))
  .max(limits.checklistItems);

export const draftOfChecklist = (rows: Rows, taskId: string): DraftItem[] =>
  [...rows.list('checklist', taskId)].sort(byOrder).map(({ id, text }) => ({ id, text }));

/** What an editor held when it opened, and what it holds now. */
export interface Edited<Value> {
  before: Value;
  after: Value;
}

const idsOf = (items: readonly DraftItem[]): string[] => items.map((item) => item.id);

/**
 * What the user did to a checklist, and no more: whatever others have ticked, reworded, added or
 * deleted since the editor opened stands.
 */
export function checklistSteps(
  rows: Rows,
  taskId: string,
  { before, after }: Edited<readonly DraftItem[]>,
): Step[] {
  const opened = new Map(before.map((item) => [item.id, item.text]));
  const kept = new Set(idsOf(after));
  const stored = [...rows.list('checklist', taskId)].sort(byOrder);
  const removed = stored.filter(({ id }) => opened.has(id) && !kept.has(id));
  const moved = idsOf(before)
    .filter((id) => kept.has(id))
    .some((id, index) => after[index]?.id !== id);

  // A new order is numbered below every stored item, which leaves others' additions at the end.
  let nextOrder = moved ? (stored[0]?.order ?? 0) - after.length : (stored.at(-1)?.order ?? -1) + 1;

  const written = after.flatMap(({ id, text }) => {
    if (!opened.has(id))
      return createRow('checklistItem', id, { taskId, text, order: nextOrder++ });
    const set = changedFields<{ text?: string; order?: number }>(
      { text: opened.get(id) },
      { text, order: moved ? nextOrder++ : undefined },
    );
    const isNeeded = Object.keys(set).length > 0 && rows.get('checklistItem', id);
    return isNeeded ? editRow('checklistItem', id, set) : [];
  });
  return [...removed.map(({ id }) => deleteRow('checklistItem', id)), ...written];
}
