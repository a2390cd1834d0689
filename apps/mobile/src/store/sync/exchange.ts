import type { ChangeResult, Pull } from '@crewlark/core';
import type { Device } from '@/services/device';
import { failureOf } from '@/services/failure';
import type { Http } from '@/services/http';
import { pullPage, pushEdits } from '@/services/sync';
import type { Uploader } from '../proof/uploader';
import type { Editor } from '../replica/editor';
import type { OutboxEntry } from '../replica/outbox';
import { replicaSlice, type ReplicaState, type Verdict } from '../replica/replicaSlice';
import type { ReplicaStore } from '../replica/replicaStore';
import type { ReplicaStorage } from '../storage/replicaStorage';
import { nextBatch } from './batch';

interface Parts {
  device: Device;
  http: Http;
  store: ReplicaStore;
  editor: Editor;
  storage: ReplicaStorage;
  uploader: Uploader;
}

const { received, recovered, withdrawn } = replicaSlice.actions;

const verdictOf = (result: ChangeResult): Verdict => ({
  changeId: result.changeId,
  refusal: result.status === 'refused' ? result.error : undefined,
});

/** One round of sync: sends what can be sent, and takes in what has changed. */
export class Exchange {
  private mostEntries = Infinity;

  constructor(private readonly parts: Parts) {}

  /** Resolves to whether there is more to send. */
  async run(signal: AbortSignal): Promise<boolean> {
    const { store, storage, editor, uploader } = this.parts;
    const { entries, complete } = await storage.recover();
    if (entries.length > 0) store.dispatch(recovered({ entries, context: editor.context() }));

    // An entry that is still unread may be one that the others depend on.
    const batch = complete ? nextBatch(this.state.outbox, this.mostEntries) : [];
    try {
      await this.send(batch, signal);
    } catch (error) {
      if (batch.length === 0 || failureOf(error).code !== 'too_large') throw error;
      this.shrink(batch);
    }
    if (complete) uploader.afterPull();
    return nextBatch(this.state.outbox, 1).length > 0;
  }

  private get state(): ReplicaState {
    return this.parts.store.getState().replica;
  }

  private async send(batch: OutboxEntry[], signal: AbortSignal): Promise<void> {
    const { device, http, store, editor, uploader } = this.parts;
    const since = this.state.copy.cursor ?? undefined;
    const edits = batch.flatMap((entry) => entry.edits);
    const uploadsIn = uploader.beforePull();
    const askedAt = device.now();
    const reply = edits.length > 0 ? await pushEdits(http, { since, edits }, signal) : undefined;
    let page: Pull = reply?.cursor === undefined ? await pullPage(http, { since }, signal) : reply;
    const clockOffset = this.offsetFrom(page, askedAt);

    const pages = [page];
    while (page.next) pages.push((page = await pullPage(http, { page: page.next }, signal)));
    const verdicts = [...(reply?.results.map(verdictOf) ?? []), ...uploadsIn(pages)];
    store.dispatch(received({ pages, verdicts, clockOffset, context: editor.context() }));
  }

  /** The server read its clock between question and answer. The offset moves only to fit that. */
  private offsetFrom({ now }: Pull, askedAt: number): number {
    const least = Date.parse(now) - this.parts.device.now();
    const most = Date.parse(now) - askedAt;
    const known = this.state.copy.clockOffset;
    return known >= least && known <= most ? known : Math.round((least + most) / 2);
  }

  /** A proxy may take less than the server does. */
  private shrink(batch: OutboxEntry[]): void {
    this.mostEntries = Math.ceil(batch.length / 2);
    if (batch.length > 1) return;
    this.mostEntries = Infinity;
    const verdicts = batch.map(({ changeId }): Verdict => ({
      changeId,
      refusal: { code: 'too_large' },
    }));
    this.parts.store.dispatch(withdrawn({ verdicts, context: this.parts.editor.context() }));
  }
}
