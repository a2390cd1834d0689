import type { Change } from '../contract/sync';
import type { Entity, Input } from '../entities/registry';
import type { Instant } from '../time/instants';

/** What a change says about one row. Forms, swipes and voice actions all build these. */
export interface Step<E extends Entity = Entity> {
  entity: E;
  id: string;
  set: Input<E>;
}

export const editRow = <E extends Entity>(entity: E, id: string, set: Input<E>): Step =>
  ({
    entity,
    id,
    set,
  }) as Step;

/** `id` is a fresh random UUID. */
export const createRow = <E extends Entity>(entity: E, id: string, set: Input<E>): Step =>
  editRow(entity, id, { created: true, ...set });

export const deleteRow = <E extends Entity>(entity: E, id: string, set: Input<E> = {}): Step =>
  editRow(entity, id, { deleted: true, ...set });

/** Steps as they travel: one edit a field. */
export const toChange = (changeId: string, at: Instant, steps: readonly Step[]): Change => ({
  changeId,
  edits: steps.flatMap(({ entity, id, set }) =>
    Object.entries(set)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => ({ changeId, entity, id, field, value, at })),
  ),
});

/** The fields of `next` that differ from `current`. Send only these, so others' edits survive. */
export function changedFields<T extends object>(current: T, next: Partial<T>): Partial<T> {
  const differs = ([field, value]: [string, unknown]): boolean => {
    const old = current[field as keyof T];
    return value !== undefined && value !== old && JSON.stringify(value) !== JSON.stringify(old);
  };
  return Object.fromEntries(Object.entries(next).filter(differs)) as Partial<T>;
}
