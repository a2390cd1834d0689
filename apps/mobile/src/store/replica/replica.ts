import { HOUR, type RecordKey, type Snapshot } from '@crewlark/core';
import { type Persistor, persistStore } from 'redux-persist';
import type { Device, DeviceEvent } from '@/services/device';
import { createSignedInHttp, type Http } from '@/services/http';
import { createLiveUpdates } from '@/services/liveUpdates';
import { fetchFamily } from '@/services/records';
import type { TokenSource } from '@/services/tokens';
import { Proofs } from '../proof/proofs';
import { seatPrefix } from '../storage/keys';
import { ReplicaStorage } from '../storage/replicaStorage';
import { Exchange } from '../sync/exchange';
import { SyncLoop } from '../sync/syncLoop';
import { Editor, type Seat } from './editor';
import { replicaSlice } from './replicaSlice';
import { createReplicaStore, type ReplicaStore } from './replicaStore';
import { statusChanged } from './statusSlice';

interface Parts {
  device: Device;
  seat: Seat;
  tokens: TokenSource;
  onAccessLost(): void;
}

/** One member's copy of one workspace on this device: stored, editable offline and kept in sync. */
export class Replica {
  readonly seat: Seat;
  readonly http: Http;
  readonly store: ReplicaStore;
  readonly editor: Editor;
  readonly proofs: Proofs;

  private readonly storage: ReplicaStorage;
  private readonly persistor: Persistor;
  private readonly loop: SyncLoop;
  private readonly stops: (() => void)[] = [];
  private closed = false;

  constructor({ device, seat, tokens, onAccessLost }: Parts) {
    const sync = (): void => void this.sync();
    const http = createSignedInHttp(device.apiUrl, tokens, seat.workspaceId);
    const storage = new ReplicaStorage(device, seatPrefix(seat), (storageFails) =>
      store.dispatch(statusChanged({ storageFails })),
    );
    const store = createReplicaStore(storage, http);
    const editor = new Editor({
      device,
      seat,
      store,
      onOutboxChanged: () => void this.persistor.flush().then(sync),
    });

    this.seat = seat;
    this.http = http;
    this.store = store;
    this.editor = editor;
    this.storage = storage;
    this.proofs = new Proofs({
      device,
      http,
      store,
      editor,
      prefix: seatPrefix(seat),
      sync: () => this.sync(),
      save: () => this.save(),
    });
    const { uploader } = this.proofs;
    this.loop = new SyncLoop({
      exchange: new Exchange({ device, http, store, editor, storage, uploader }),
      live: createLiveUpdates({
        apiUrl: device.apiUrl,
        workspaceId: seat.workspaceId,
        tokens,
        onNudge: sync,
      }),
      onConnection: (connection) => store.dispatch(statusChanged({ connection })),
      onAccessLost,
    });
    this.persistor = persistStore(store, null, () => this.start(device));
  }

  /** The rows on screen now, for a handler. What is drawn reads them through the hooks. */
  get rows(): Snapshot {
    return this.store.getState().replica.rows;
  }

  /** Resolves once a sync that began after this call has ended, whether or not it succeeded. */
  async sync(): Promise<void> {
    if (this.store.getState().status.opened) await this.loop.request();
  }

  /** Brings a task or request from outside the window into the copy, with its family. */
  async recall(key: RecordKey): Promise<void> {
    const { cursor, rows } = await fetchFamily(this.http, key);
    // A pull that overtook the answer may have removed some of its rows.
    if ((this.store.getState().replica.copy.cursor ?? '') > cursor) {
      return this.sync().then(() => this.recall(key));
    }
    const context = this.editor.context();
    this.store.dispatch(replicaSlice.actions.recalled({ id: key.id, rows, context }));
  }

  dismissRefusal(changeId: string): void {
    this.store.dispatch(replicaSlice.actions.dismissed(changeId));
    void this.proofs.tidy();
  }

  /** Stops syncing, and resolves once all is stored. Nothing is written after that. */
  async close(): Promise<void> {
    this.closed = true;
    this.loop.stop();
    this.proofs.close();
    this.stops.forEach((stop) => stop());
    await this.putAway();
    this.persistor.pause();
    await this.storage.close();
  }

  private start(device: Device): void {
    if (this.closed) return;
    const prune = (): void =>
      void this.store.dispatch(replicaSlice.actions.pruned(this.editor.context()));
    prune();
    this.store.dispatch(statusChanged({ opened: true }));
    // Its Undo went with the last run of the app.
    this.editor.release();
    void this.sync().then(() => this.proofs.tidy());

    const pruning = setInterval(prune, HOUR);
    this.stops.push(
      () => clearInterval(pruning),
      device.listen((event) => this.react(event)),
    );
  }

  private react(event: DeviceEvent): void {
    if (event === 'background') return void this.putAway();
    this.proofs.uploader.react(event);
    if (event === 'offline') this.loop.interrupt();
    else this.storage.lookAgain();
    void this.sync();
  }

  /** The app may not get to run again, so nothing can wait. */
  private async putAway(): Promise<void> {
    this.editor.release();
    await this.save();
  }

  private async save(): Promise<void> {
    await this.persistor.flush();
    await this.storage.saveCopy();
  }
}
