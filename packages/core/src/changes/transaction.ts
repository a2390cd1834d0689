import type { Member } from '../entities/member';
import { entities, type Entity, isPlainField, type NewRow, type Row } from '../entities/registry';
import type { Workspace } from '../entities/workspace';
import { Overlay } from '../rows/overlay';
import type { EditTimes, Rows, Write } from '../rows/rows';
import { type Instant, laterOf } from '../time/instants';
import type { TimedStep } from './readSteps';
import { parseOrRefuse, Refusal, refusalError, type RefusalError, refuse } from './refusal';

/** Who is acting, where and when. */
export interface Context {
  workspaceId: string;
  /** The acting member, or null for Crewlark itself: a job, or a photo check. */
  actorId: string | null;
  now: Instant;
}

export interface Cause extends Context {
  /** Unique to this action. The ids of the history and notices that it writes derive from it. */
  causeId: string;
}

export type Outcome<T = void> =
  | { status: 'applied'; writes: Write[]; value: T }
  /** `exception` is what the rule threw, where the reason is `internal_error`. */
  | { status: 'refused'; error: RefusalError; exception?: unknown };

/** What a rule works with. It reads its own writes, and a refusal drops them all. */
export class Transaction extends Overlay {
  readonly workspaceId: string;
  readonly actorId: string | null;
  readonly causeId: string;
  /** When the change arrived. */
  readonly now: Instant;
  /** When the user acted, which is earlier than `now` for work done offline. */
  at: Instant;

  private readonly deferred = new Map<string, () => void>();
  private counted = 0;

  constructor(rows: Rows, cause: Cause) {
    super(rows);
    this.workspaceId = cause.workspaceId;
    this.actorId = cause.actorId;
    this.causeId = cause.causeId;
    this.now = cause.now;
    this.at = cause.now;
  }

  get workspace(): Workspace {
    return this.find('workspace', this.workspaceId);
  }

  get actor(): Member {
    const member = this.get('member', this.actorId);
    return member?.active ? member : refuse('role');
  }

  find<E extends Entity>(entity: E, id: string | null): Row<E> {
    return this.get(entity, id) ?? refuse('gone');
  }

  /** Makes a row on a rule's own account. */
  insert<E extends Entity>(entity: E, fields: NewRow<E>): Row<E> {
    return this.add(entity, fields, this.timesFor(entity, fields));
  }

  /** Makes the row that a step asks for, with whatever the rule fills in. */
  create<E extends Entity>(step: TimedStep<E>, filled: Partial<Row<E>> = {}): Row<E> {
    return this.add(step.entity, { ...fieldsOf(step), ...filled, id: step.id }, step.fieldTimes);
  }

  /** Sets fields on a rule's own account. They carry the time of its cause. */
  update<E extends Entity>(entity: E, id: string, patch: Partial<Row<E>>): Row<E> {
    return this.change(entity, id, { patch, times: this.timesFor(entity, patch) });
  }

  /** Sets a step's plain fields, but for those that a later edit has set. */
  merge<E extends Entity>(step: TimedStep<E>): Row<E> {
    const { entity, id } = step;
    const times = Object.fromEntries(
      Object.entries(step.fieldTimes).filter(
        ([field, at]) => this.editedAt(entity, id, field) <= at,
      ),
    );
    if (Object.keys(times).length === 0) return this.find(entity, id);
    return this.change(entity, id, { patch: fieldsOf({ ...step, fieldTimes: times }), times });
  }

  remove(entity: Entity, id: string): void {
    this.write({ entity, id, before: this.find(entity, id), row: undefined, editTimes: {} });
  }

  /** When a field was last set, or '' (which sorts first) if it never was. */
  editedAt(entity: Entity, id: string, field: string): Instant {
    return this.editTimes(entity, id)[field] ?? '';
  }

  /** 0, 1, 2…, to tell apart the rows that one cause makes. */
  nextNumber(): number {
    return this.counted++;
  }

  /** Runs `check` once, after the last step, when the change as a whole can be judged. */
  defer(key: string, check: () => void): void {
    this.deferred.set(key, check);
  }

  finish(): Write[] {
    this.deferred.forEach((check) => check());
    return this.writes();
  }

  private add<E extends Entity>(entity: E, fields: object, editTimes: EditTimes): Row<E> {
    const filled = { workspaceId: this.workspaceId, createdAt: this.at, updatedAt: this.now };
    const row = parseOrRefuse<Row>(entities[entity].row, { ...filled, ...fields }) as Row<E>;
    this.write({ entity, id: row.id, before: undefined, row, editTimes });
    return row;
  }

  private change<E extends Entity>(
    entity: E,
    id: string,
    { patch, times }: { patch: Partial<Row<E>>; times: EditTimes },
  ): Row<E> {
    const before = this.find(entity, id);
    const row = { ...before, ...patch, updatedAt: this.now };
    const editTimes = { ...this.editTimes(entity, id) };
    for (const [field, at] of Object.entries(times)) {
      editTimes[field] = laterOf(editTimes[field] ?? at, at);
    }
    this.write({ entity, id, before, row, editTimes });
    return row;
  }

  private timesFor(entity: Entity, fields: object): EditTimes {
    const plain = Object.keys(fields).filter((field) => isPlainField(entity, field));
    return Object.fromEntries(plain.map((field) => [field, this.at]));
  }
}

/** A step's plain fields, without its intents. */
export function fieldsOf<E extends Entity>({ set, fieldTimes }: TimedStep<E>): Partial<Row<E>> {
  const plain = Object.entries(set).filter(([field]) => field in fieldTimes);
  return Object.fromEntries(plain) as Partial<Row<E>>;
}

/** Runs a rule over `rows`, leaving them as they are, and gives what to write or why not. */
export function transact<T>(rows: Rows, cause: Cause, rule: (tx: Transaction) => T): Outcome<T> {
  const tx = new Transaction(rows, cause);
  try {
    const value = rule(tx);
    return { status: 'applied', writes: tx.finish(), value };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: 'refused', error: refusalError(error.details) };
  }
}
