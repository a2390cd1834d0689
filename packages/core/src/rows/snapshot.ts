import type { Entity, Row } from '../entities/registry';
import { groupBy } from './groupBy';
import type { Put, Rows } from './rows';
import { keyInScope, type Scope, type ScopeRow, scopesOf } from './scopes';

type Table = ReadonlyMap<string, Row>;
type Index = ReadonlyMap<string, readonly Row[]>;

const none: readonly never[] = [];
const rowsOfTable = new WeakMap<Table, readonly Row[]>();

/**
 * A workspace's rows in memory, never changed in place. Whatever a change leaves alone keeps its
 * identity, be it a row, a `list` or an `all`, so screens can memoise on what they read.
 */
export class Snapshot implements Rows {
  static readonly empty = new Snapshot({}, {});

  private constructor(
    private readonly tables: Partial<Record<Entity, Table>>,
    private readonly indexes: Partial<Record<Scope, Index>>,
  ) {}

  get<E extends Entity>(entity: E, id: string | null | undefined): Row<E> | undefined {
    return id ? (this.tables[entity]?.get(id) as Row<E> | undefined) : undefined;
  }

  list<S extends Scope>(scope: S, key: string): readonly ScopeRow<S>[] {
    return (this.indexes[scope]?.get(key) as readonly ScopeRow<S>[] | undefined) ?? none;
  }

  all<E extends Entity>(entity: E): readonly Row<E>[] {
    const table = this.tables[entity];
    if (!table) return none;
    if (!rowsOfTable.has(table)) rowsOfTable.set(table, [...table.values()]);
    return rowsOfTable.get(table) as readonly Row<E>[];
  }

  /** Of two puts of one row, the later counts. */
  with(puts: readonly Put[]): Snapshot {
    const tables = { ...this.tables };
    const indexes = { ...this.indexes };
    let changed = false;
    for (const [entity, entityPuts] of groupBy(puts, (put) => put.entity)) {
      const latest = new Map(entityPuts.map(({ id, row }) => [id, row]));
      const leaving = [...latest.keys()].flatMap((id) => this.get(entity, id) ?? []);
      const entering = [...latest.values()].filter((row) => row !== undefined);
      if (leaving.length + entering.length === 0) continue;

      changed = true;
      const table = new Map(tables[entity]);
      latest.forEach((row, id) => (row ? table.set(id, row) : table.delete(id)));
      tables[entity] = table;
      for (const scope of scopesOf(entity)) indexes[scope] = this.reindex(scope, leaving, entering);
    }
    return changed ? new Snapshot(tables, indexes) : this;
  }

  private reindex(scope: Scope, leaving: Row[], entering: Row[]): Index {
    const index = new Map(this.indexes[scope]);
    const keyOf = (row: Row): string | null => keyInScope(scope, row);
    const gone = new Set(leaving);
    for (const key of groupBy(leaving, keyOf).keys()) {
      const staying = (index.get(key) ?? none).filter((row) => !gone.has(row));
      if (staying.length > 0) index.set(key, staying);
      else index.delete(key);
    }
    for (const [key, rows] of groupBy(entering, keyOf)) {
      index.set(key, index.get(key)?.concat(rows) ?? rows);
    }
    return index;
  }
}
