import { z } from 'zod';
import { id } from '../entities/fields';
import type { PointsEntry } from '../entities/points';

/** The query string of `GET /points`. */
export const statementQuery = z.object({
  memberId: id,
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Must have the format YYYY-MM'),
});
export type StatementQuery = z.infer<typeof statementQuery>;

export interface StatementResponse {
  entries: PointsEntry[];
}
