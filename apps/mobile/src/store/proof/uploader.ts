import { errorStatuses, MINUTE, type Pull } from '@crewlark/core';
import type { DeviceEvent } from '@/services/device';
import { type Failure, failureOf } from '@/services/failure';
import { uploadProof } from '@/services/proof';
import { isProof, type ProofEntry } from '../replica/outbox';
import { replicaSlice, type Verdict } from '../replica/replicaSlice';
import { readyProofs } from '../sync/batch';
import type { ProofParts } from './parts';
import { type UploadProgress, uploadsSlice } from './uploadsSlice';

// Phones and browsers open only a few connections to one server, and sync needs one.
const AT_ONCE = 2;
const FIRST_PAUSE_MS = 2000;

/** These say nothing against the proof itself. */
const passing: Failure['code'][] = ['unauthorized', 'no_access', 'rate_limited'];

const isRefusal = ({ code }: Failure): boolean =>
  code !== 'unreachable' && errorStatuses[code] < 500 && !passing.includes(code);

/** Sends queued photos beside the sync loop, so that a slow upload delays no edit and no pull. */
export class Uploader {
  private readonly calls = new Map<string, AbortController>();
  private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly failures = new Map<string, number>();
  private readonly delivered = new Set<string>();
  private leaving: ProofEntry[] = [];
  private stopped = false;

  constructor(
    private readonly parts: ProofParts,
    /** A pull has shown that the server has the proof. */
    private readonly onThrough: (entry: ProofEntry) => void,
  ) {}

  /** Follows up the proofs that the pull took out of the outbox, and sends those now ready. */
  afterPull(): void {
    this.leaving.splice(0).forEach(this.onThrough);
    for (const entry of readyProofs(this.parts.store.getState().replica.outbox)) {
      if (this.stopped || this.calls.size >= AT_ONCE) return;
      const isDue = [this.calls, this.pauses, this.delivered].every(
        (ids) => !ids.has(entry.changeId),
      );
      if (isDue) void this.send(entry);
    }
  }

  /** Gives the function that says, of the pull about to begin, which proofs it holds the effect of. */
  beforePull(): (pages: Pull[]) => Verdict[] {
    const through = new Set(this.delivered);
    return (pages) => {
      // The upload's reply may be late or lost, or another tab may have sent it.
      for (const { changes } of pages) changes.verification?.forEach(({ id }) => through.add(id));
      const { outbox } = this.parts.store.getState().replica;
      this.leaving = outbox.filter(isProof).filter(({ changeId }) => through.has(changeId));
      return this.leaving;
    };
  }

  /** The next sync sends whatever has failed, without waiting its turn. */
  endPauses(): void {
    this.pauses.forEach((timer) => clearTimeout(timer));
    this.pauses.clear();
  }

  react(event: DeviceEvent): void {
    // A call would hang on a network that has gone.
    if (event === 'offline') this.abort();
    else this.endPauses();
  }

  stop(): void {
    this.stopped = true;
    this.abort();
    this.endPauses();
  }

  private abort(): void {
    this.calls.forEach((call) => call.abort());
  }

  private async send(entry: ProofEntry): Promise<void> {
    const { changeId } = entry;
    const call = new AbortController();
    this.calls.set(changeId, call);
    this.report(changeId, 0);
    const failure = await this.upload(entry, call.signal).catch(failureOf);
    this.calls.delete(changeId);
    if (this.stopped) return;

    if (!failure) this.delivered.add(changeId);
    else if (isRefusal(failure)) this.refuse(changeId, failure);
    else this.pause(changeId, failure);
    await this.parts.sync();
  }

  private async upload(
    { changeId, at, proof }: ProofEntry,
    signal: AbortSignal,
  ): Promise<Failure | undefined> {
    const { device, http, sync } = this.parts;
    const { taskId, source, takenAt, fileRefs } = proof;
    const photos = await Promise.all(fileRefs.map((key) => device.files.partOf(key)));
    if (!photos.every((photo) => photo !== undefined)) {
      // If another tab has sent and removed them, this takes the entry out before it is refused.
      await sync();
      return { code: 'invalid' };
    }
    await uploadProof(http, {
      taskId,
      photos,
      signal,
      fields: { submissionId: changeId, source, takenAt, submittedAt: at },
      onProgress: (share) => this.calls.has(changeId) && this.report(changeId, share),
    });
    return undefined;
  }

  private refuse(changeId: string, refusal: Failure): void {
    const { store, editor } = this.parts;
    this.report(changeId, 'waiting');
    store.dispatch(
      replicaSlice.actions.withdrawn({
        verdicts: [{ changeId, refusal }],
        context: editor.context(),
      }),
    );
  }

  private pause(changeId: string, { code }: Failure): void {
    const failures = this.failures.get(changeId) ?? 0;
    this.failures.set(changeId, failures + 1);
    this.report(changeId, code === 'unreachable' ? 'waiting' : 'trouble');
    const resume = (): void => {
      this.pauses.delete(changeId);
      void this.parts.sync();
    };
    this.pauses.set(
      changeId,
      setTimeout(resume, Math.min(FIRST_PAUSE_MS * 2 ** failures, 2 * MINUTE)),
    );
  }

  private report(changeId: string, progress: UploadProgress): void {
    this.parts.store.dispatch(uploadsSlice.actions.progressed({ [changeId]: progress }));
  }
}
