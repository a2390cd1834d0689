import { z } from 'zod';
import { type Edit, editSchema } from '../contract/sync';
import { entities, type Entity, type Input } from '../entities/registry';
import type { EditTimes } from '../rows/rows';
import { earlierOf, type Instant, laterOf } from '../time/instants';
import { parseOrRefuse, refuse } from './refusal';
import type { Step } from './steps';

/** Edits of one row that take effect together. */
export interface RowEdits {
  entity: Entity;
  id: string;
  edits: Map<string, Edit>;
}

/** A step whose values have been checked. */
export interface TimedStep<E extends Entity = Entity> extends Step<E> {
  at: Instant;
  /** When each plain field was set. Intents are not listed. */
  fieldTimes: EditTimes;
}

const lifecycle = { created: z.literal(true), deleted: z.literal(true) };

export const isPlainField = (entity: Entity, field: string): boolean =>
  Object.hasOwn(entities[entity].fields.shape, field);

/**
 * Gathers neighbouring edits of a row. A field that comes again starts a new group, which is how
 * one change starts a task and then completes it. A new row gets its fields wherever they stand.
 */
export function groupByRow(rawEdits: readonly unknown[]): RowEdits[] {
  const groups: RowEdits[] = [];
  const creations = new Map<string, RowEdits>();
  for (const raw of rawEdits) {
    const edit = parseOrRefuse(editSchema, raw);
    const { entity, id, field } = edit;
    let group = (isPlainField(entity, field) && creations.get(id)) || groups.at(-1);
    if (group?.entity !== entity || group.id !== id || group.edits.has(field)) {
      group = { entity, id, edits: new Map() };
      groups.push(group);
    }
    group.edits.set(field, edit);
    if (field === 'created') creations.set(id, group);
  }
  return groups;
}

function schemaOf(entity: Entity, field: string): z.ZodType {
  const { row, fields, intents } = entities[entity];
  const shapes: Record<string, z.ZodType>[] = [fields.shape, intents.shape, lifecycle];
  const schema = shapes.find((shape) => Object.hasOwn(shape, field))?.[field];
  if (schema) return schema;
  if (Object.hasOwn(row.shape, field)) refuse('read_only', { field });
  refuse('malformed', { field, problem: 'No such field' });
}

/** Checks every value against its field's schema. A time in the future counts as `now`. */
export function readStep({ entity, id, edits }: RowEdits, now: Instant): TimedStep {
  const set: Record<string, unknown> = {};
  const fieldTimes: Record<string, Instant> = {};
  let latest = '';
  for (const { field, value, at } of edits.values()) {
    set[field] = parseOrRefuse(schemaOf(entity, field), value, field);
    if (isPlainField(entity, field)) fieldTimes[field] = earlierOf(at, now);
    latest = laterOf(latest, at);
  }
  return { entity, id, set: set as Input<Entity>, at: earlierOf(latest, now), fieldTimes };
}
