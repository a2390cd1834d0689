import { z } from 'zod';
import type { RefusalError } from '../changes/refusal';
import { id, instant } from '../entities/fields';
import { type Entity, entityNames, type Row } from '../entities/registry';

export const editSchema = z.object({
  changeId: id,
  entity: z.enum(entityNames),
  id,
  field: z.string().regex(/^[a-z]{1,40}$/i),
  value: z.unknown().refine((value) => value !== undefined, 'Required'),
  at: instant,
});
export type Edit = z.infer<typeof editSchema>;

/** One user action: its edits apply whole or not at all. */
export interface Change<AnEdit = Edit> {
  changeId: string;
  edits: readonly AnEdit[];
}

export type ChangeResult =
  | { changeId: string; status: 'applied' }
  | { changeId: string; status: 'refused'; error: RefusalError };

export type RowsByEntity = { [E in Entity]?: Row<E>[] };

export interface Pull {
  cursor: string;
  now: string;
  /** Replace the local copy, and keep the outbox. */
  reset: boolean;
  next: string | null;
  changes: RowsByEntity;
  removed: { [E in Entity]?: string[] };
}

export type PushReply = { results: ChangeResult[] } & (Pull | { cursor?: undefined });
