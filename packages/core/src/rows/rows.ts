import type { Entity, Row } from '../entities/registry';
import type { Instant } from '../time/instants';
import type { Scope, ScopeRow } from './scopes';

/** When each field of a row was last set, by its editor's clock. */
export type EditTimes = Readonly<Record<string, Instant>>;

/** How rules read one workspace, wherever its rows are kept. */
export interface Rows {
  get<E extends Entity>(entity: E, id: string | null | undefined): Row<E> | undefined;
  /** In no particular order. */
  list<S extends Scope>(scope: S, key: string): readonly ScopeRow<S>[];
  /** Only the server keeps these. On a phone, its own edit stands until the server answers. */
  editTimes?(entity: Entity, id: string): EditTimes | undefined;
}

/** A row's new state, which is undefined once it is deleted. */
export interface Put<E extends Entity = Entity> {
  entity: E;
  id: string;
  row: Row<E> | undefined;
}

export interface Write<E extends Entity = Entity> extends Put<E> {
  before: Row<E> | undefined;
  editTimes: EditTimes;
}

export const writesOf = <E extends Entity>(writes: readonly Write[], entity: E): Write<E>[] =>
  writes.filter((write): write is Write<E> => write.entity === entity);
