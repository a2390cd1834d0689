import { z } from 'zod';
import { normalizeInstant } from '../time/instants';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = /^[^\0\p{Cs}]*$/u;
const plausibleYear = /^(19[7-9]|2[01]\d)\d-/;
const yearError = { error: 'Must fall between 1970 and 2199', abort: true };

export const id = z.uuid().toLowerCase();

/** Always `YYYY-MM-DDTHH:mm:ss.sssZ` once parsed, so instants compare as strings. */
export const instant = z
  .string()
  .overwrite(normalizeInstant)
  .check(z.iso.datetime({ error: 'Must be an ISO 8601 time with a UTC offset', abort: true }))
  .regex(plausibleYear, yearError);

export const day = z.iso.date({ abort: true }).regex(plausibleYear, yearError);

export const weekday = z.literal([0, 1, 2, 3, 4, 5, 6]);
export type Weekday = z.infer<typeof weekday>;

export const languages = ['en', 'es'] as const;
export const language = z.enum(languages);
export type Language = z.infer<typeof language>;

export const text = (max: number): z.ZodString =>
  z.string().trim().max(max, { abort: true }).regex(storable, 'Holds a broken character');

export const requiredText = (max: number): z.ZodString => text(max).min(1);

export const orNull = <T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> =>
  schema.nullable().default(null);

export const flag = z.boolean().default(false);

/** What every synced row has. A field that holds an instant is named `…At`, or `deadline`. */
export const baseRow = z.object({ id, workspaceId: id, createdAt: instant, updatedAt: instant });
