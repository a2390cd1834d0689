import type { Entity, Row } from '../entities/registry';
import type { EditTimes, Rows, Write } from './rows';
import { keyInScope, type Scope, type ScopeRow, scopes, scopesOf } from './scopes';

/** Writes laid over other rows, which stay as they are. Dropping the overlay undoes them. */
export class Overlay implements Rows {
  private readonly written = new Map<string, Write>();
  private readonly writtenByScope = new Map<string, Set<Row>>();

  constructor(private readonly base: Rows) {}

  get<E extends Entity>(entity: E, id: string | null | undefined): Row<E> | undefined {
    const write = this.written.get(`${entity} ${id}`) as Write<E> | undefined;
    return write ? write.row : this.base.get(entity, id);
  }

  list<S extends Scope>(scope: S, key: string): readonly ScopeRow<S>[] {
    const { entity } = scopes[scope];
    const kept = this.base
      .list(scope, key)
      .filter(({ id }) => !this.written.has(`${entity} ${id}`));
    const written = this.writtenByScope.get(`${scope} ${key}`) as Set<ScopeRow<S>> | undefined;
    return written ? [...kept, ...written] : kept;
  }

  editTimes(entity: Entity, id: string): EditTimes {
    return (
      this.written.get(`${entity} ${id}`)?.editTimes ?? this.base.editTimes?.(entity, id) ?? {}
    );
  }

  /** Whether the row exists only in this overlay. */
  isNew(entity: Entity, id: string): boolean {
    const write = this.written.get(`${entity} ${id}`);
    return write !== undefined && write.before === undefined;
  }

  write(write: Write): void {
    const earlier = this.written.get(`${write.entity} ${write.id}`);
    for (const scope of scopesOf(write.entity)) {
      if (earlier?.row) this.listOf(scope, earlier.row)?.delete(earlier.row);
      if (write.row) this.listOf(scope, write.row)?.add(write.row);
    }
    this.written.set(
      `${write.entity} ${write.id}`,
      earlier ? { ...write, before: earlier.before } : write,
    );
  }

  /** One write a row: its state underneath, and its state now. */
  writes(): Write[] {
    return [...this.written.values()];
  }

  private listOf(scope: Scope, row: Row): Set<Row> | undefined {
    const key = keyInScope(scope, row);
    if (key === null) return undefined;
    const list = this.writtenByScope.get(`${scope} ${key}`) ?? new Set();
    this.writtenByScope.set(`${scope} ${key}`, list);
    return list;
  }
}
