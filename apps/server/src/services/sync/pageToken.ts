import { field } from '@crewlark/core';
import { z } from 'zod';
import { type Position, type Source, sources } from '../../db/sync/pull';

/** Validated like `field.instant` but not normalized, which would drop its microseconds. */
const exactCursor = z.iso
  .datetime({ precision: 6 })
  .refine((text) => field.instant.safeParse(text).success);

export const cursorSchema = z.union(
  [exactCursor, field.instant],
  'Must be a cursor or an ISO 8601 time',
);

/** Where a pull goes on. Without `since` it is reading a fresh copy. */
export interface PullFrom {
  since?: string;
  /** The first page's cursor. */
  cursor?: string;
  source?: Source;
  after?: Position;
}

const SEPARATOR = '_';

const tokenParts = z.union(
  [
    z.tuple([cursorSchema, cursorSchema, z.enum(sources), cursorSchema, field.id]),
    z.tuple([z.literal(''), cursorSchema, z.enum(sources), field.id, field.id]),
  ],
  'Not a page of a pull',
);

/** A token is only a position. What its bearer may see is worked out for every page. */
export const pageToken = z
  .string()
  .transform((token): unknown => token.split(SEPARATOR))
  .pipe(tokenParts)
  .transform(([since, cursor, source, ...after]): PullFrom => ({
    since: since || undefined,
    cursor,
    source,
    after,
  }));

export const toPageToken = ({ since, cursor, source, after }: PullFrom): string =>
  [since, cursor, source, after].flat().join(SEPARATOR);
