import { z } from 'zod';
import { day } from '../entities/fields';
import { entities, type Entity, type Input, isPlainField } from '../entities/registry';
import type { EditTimes } from '../rows/rows';
import { earlierOf, type Instant, laterOf } from '../time/instants';
import { dayDeadline } from '../time/zoned';
import type { RowEdits } from './groupEdits';
import { parseOrRefuse, refuse } from './refusal';
import type { Step } from './steps';

/** A step whose values have been checked. */
export interface TimedStep<E extends Entity = Entity> extends Step<E> {
  at: Instant;
  /** When each plain field was set. Intents are not listed. */
  fieldTimes: EditTimes;
}

const lifecycle = { created: z.literal(true), deleted: z.literal(true) };

/** The fields that accept a date without a time. */
const DEADLINE_FIELDS = ['deadline', 'postponedTo', 'dueAt'];

function schemaOf(entity: Entity, field: string): z.ZodType {
  const { row, fields, intents } = entities[entity];
  const shapes: Record<string, z.ZodType>[] = [fields.shape, intents.shape, lifecycle];
  const schema = shapes.find((shape) => Object.hasOwn(shape, field))?.[field];
  if (schema) return schema;
  if (Object.hasOwn(row.shape, field)) refuse('read_only', { field });
  refuse('malformed', { field, problem: 'No such field' });
}

/** Converts a date-only deadline to 23:59 in `timezone`. Any other `value` is returned as is. */
function resolveDateOnlyDeadline(field: string, value: unknown, timezone: string): unknown {
  const date = DEADLINE_FIELDS.includes(field) ? day.safeParse(value).data : undefined;
  return date ? dayDeadline(date, timezone) : value;
}

/** Validates each value against its field's schema. An `at` later than `now` counts as `now`. */
export function readStep(
  { entity, id, edits }: RowEdits,
  { now, timezone }: { now: Instant; timezone: string },
): TimedStep {
  const set: Record<string, unknown> = {};
  const fieldTimes: Record<string, Instant> = {};
  let latestAt = '';
  for (const { field, value, at } of edits.values()) {
    const resolvedValue = resolveDateOnlyDeadline(field, value, timezone);
    set[field] = parseOrRefuse(schemaOf(entity, field), resolvedValue, field);
    if (isPlainField(entity, field)) fieldTimes[field] = earlierOf(at, now);
    latestAt = laterOf(latestAt, at);
  }
  return { entity, id, set: set as Input<Entity>, at: earlierOf(latestAt, now), fieldTimes };
}
