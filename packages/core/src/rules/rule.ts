import type { Permission } from '../access/roles';
import type { TimedStep } from '../changes/readSteps';
import type { Transaction } from '../changes/transaction';
import type { Entity, Row } from '../entities/registry';

/** What edits may do to one entity. An operation that is left out is refused. */
export interface Rule<E extends Entity> {
  /** Asked of every edit, where the answer does not depend on the row. */
  needs?: Permission;
  create?: (tx: Transaction, step: TimedStep<E>) => void;
  update?: (tx: Transaction, row: Row<E>, step: TimedStep<E>) => void;
  remove?: (tx: Transaction, row: Row<E>, step: TimedStep<E>) => void;
}
