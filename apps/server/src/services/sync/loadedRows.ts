import {
  type EditTimes,
  type Entity,
  type Row,
  type Rows,
  type Scope,
  type ScopeRow,
  Snapshot,
} from '@crewlark/core';
import type { Db } from '../../db/query';
import { loadRows, type RowKeys } from '../../db/sync/load';

/** Few, and read by nearly every rule, so all of them are loaded from the start. */
const team: Entity[] = ['member', 'group'];

/**
 * The part of a workspace that rules have asked for. Rules read synchronously, so a read of
 * something that is not loaded is noted and answered with "nothing". `settle` then loads all that
 * was noted, in one query, and runs the rules again. Rules declare no needs, and miss no row.
 */
export class LoadedRows implements Rows {
  private rows = Snapshot.empty;
  private readonly times = new Map<Row, EditTimes>();
  private readonly asked = new Set<string>();
  private missingKeys: RowKeys = {};

  constructor(
    private readonly db: Db,
    private readonly workspaceId: string,
  ) {
    this.requestRows('workspace', workspaceId);
    this.requestRows('members', workspaceId);
    this.requestRows('groups', workspaceId);
  }

  get<E extends Entity>(entity: E, id: string | null | undefined): Row<E> | undefined {
    const row = this.rows.get(entity, id);
    if (id && !row && !team.includes(entity)) this.requestRows(entity, id);
    return row;
  }

  list<S extends Scope>(scope: S, key: string): readonly ScopeRow<S>[] {
    this.requestRows(scope, key);
    return this.rows.list(scope, key);
  }

  editTimes(entity: Entity, id: string): EditTimes | undefined {
    const row = this.rows.get(entity, id);
    return row && this.times.get(row);
  }

  /** The result of `attempt` once nothing that it reads is missing. It must have no side effects. */
  async settle<T>(attempt: (rows: Rows) => T): Promise<T> {
    await this.loadMissingRows();
    for (;;) {
      const result = attempt(this);
      if (!(await this.loadMissingRows())) return result;
    }
  }

  private requestRows(what: Entity | Scope, key: string): void {
    if (this.asked.has(`${what} ${key}`)) return;
    this.asked.add(`${what} ${key}`);
    (this.missingKeys[what] ??= new Set()).add(key);
  }

  /** Whether any row turned up. If none did, "nothing" was the right answer all along. */
  private async loadMissingRows(): Promise<boolean> {
    const { missingKeys } = this;
    if (Object.keys(missingKeys).length === 0) return false;
    this.missingKeys = {};
    const stored = await loadRows(this.db, this.workspaceId, missingKeys);
    const found = stored.filter(({ entity, row }) => !this.rows.get(entity, row.id));
    for (const { row, editTimes } of found) this.times.set(row, editTimes);
    this.rows = this.rows.with(found.map(({ entity, row }) => ({ entity, id: row.id, row })));
    return found.length > 0;
  }
}
