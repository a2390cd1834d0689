import {
  applyChange,
  type Context,
  type Instant,
  laterOf,
  type Outcome,
  plusTime,
  refusalError,
  type RefusalError,
  type Step,
  toChange,
  toInstant,
  type Write,
} from '@crewlark/core';
import type { Device } from '@/services/device';
import { fitsOnePush } from '../sync/batch';
import { mainTaskId, type OutboxEntry, type ProofEntry, subjectOf } from './outbox';
import { replicaSlice, type ReplicaState } from './replicaSlice';
import type { ReplicaStore } from './replicaStore';

export const UNDO_MS = 5000;

/** Whose copy of which workspace. */
export interface Seat {
  userId: string;
  workspaceId: string;
  memberId: string;
}

export type Committed =
  | { status: 'applied'; changeId: string; writes: Write[] }
  | { status: 'refused'; error: RefusalError };

interface Parts {
  device: Device;
  seat: Seat;
  store: ReplicaStore;
  /** There is something to store, and perhaps to send. */
  onOutboxChanged(): void;
}

const { queued, released, withdrawn } = replicaSlice.actions;

/** Turns what the user does into outbox entries, which show at once. */
export class Editor {
  private lastAt: Instant = toInstant(0);
  private holdTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly parts: Parts) {}

  /** The time by the server's clock, as nearly as the device can tell. */
  now(): Instant {
    return toInstant(this.parts.device.now() + this.state.copy.clockOffset);
  }

  /** Its `now` is never before anything that the device has done or heard of. */
  context(): Context {
    const { copy, outbox } = this.state;
    const latest = [copy.cursor ?? '', outbox.at(-1)?.at ?? ''].reduce(laterOf, this.lastAt);
    const { workspaceId, memberId } = this.parts.seat;
    return { workspaceId, actorId: memberId, now: laterOf(this.now(), plusTime(latest, 1)) };
  }

  /** What committing these steps would do. A form uses it to show a refusal before Save. */
  preview(steps: readonly Step[]): Outcome {
    const context = this.context();
    return applyChange(
      this.state.rows,
      context,
      toChange(this.parts.device.randomId(), context.now, steps),
    );
  }

  /** One user action. An `undoable` one waits unsent for five seconds, or until the next action. */
  commit(steps: readonly Step[], { undoable = false } = {}): Committed {
    const { device } = this.parts;
    const context = this.context();
    const change = toChange(device.randomId(), context.now, steps);
    if (!fitsOnePush(change))
      return { status: 'refused', error: refusalError({ reason: 'too_large' }) };
    const outcome = applyChange(this.state.rows, context, change);
    if (outcome.status === 'refused') return outcome;

    const { writes } = outcome;
    if (change.edits.length > 0) {
      const heldUntil = undoable ? device.now() + UNDO_MS : undefined;
      this.enqueue(
        { ...change, ...subjectOf(this.state.rows, writes), at: context.now, heldUntil },
        writes,
      );
    }
    return { status: 'applied', changeId: change.changeId, writes };
  }

  /** Queues photos behind their task's earlier edits, and gives the submission's id. */
  queueProof(proof: ProofEntry['proof'], changeId = this.parts.device.randomId()): string {
    const { rows } = this.state;
    const subject = {
      title: rows.get('task', proof.taskId)?.title,
      taskIds: [mainTaskId(rows, proof.taskId)],
    };
    this.enqueue({ changeId, at: this.context().now, edits: [], proof, ...subject }, []);
    return changeId;
  }

  /** False where it is too late. */
  undo(changeId: string): boolean {
    if (!this.state.outbox.some((entry) => entry.changeId === changeId && entry.heldUntil))
      return false;
    this.parts.store.dispatch(withdrawn({ verdicts: [{ changeId }], context: this.context() }));
    this.parts.onOutboxChanged();
    return true;
  }

  /** Ends the wait for Undo. */
  release(): void {
    clearTimeout(this.holdTimer);
    if (!this.state.outbox.some((entry) => entry.heldUntil)) return;
    this.parts.store.dispatch(released());
    this.parts.onOutboxChanged();
  }

  private get state(): ReplicaState {
    return this.parts.store.getState().replica;
  }

  private enqueue(entry: OutboxEntry, writes: Write[]): void {
    this.release();
    this.lastAt = entry.at;
    this.parts.store.dispatch(queued({ entry, writes, actorId: this.parts.seat.memberId }));
    if (entry.heldUntil) this.holdTimer = setTimeout(() => this.release(), UNDO_MS);
    this.parts.onOutboxChanged();
  }
}
