import { fetchPhoto, type PhotoSize, verifyProof } from '@/services/proof';
import type { ProofEntry } from '../replica/outbox';
import { folders } from '../storage/keys';
import { Drafts } from './drafts';
import type { ProofParts } from './parts';
import { removeUnneeded } from './removeUnneeded';
import { Uploader } from './uploader';

/** A photo on the server, or one that is still only on this device. */
export type PhotoRef = { id: string } | { fileRef: string };

/** A replica's photos: those being taken, those on their way, and those that the server has. */
export class Proofs {
  readonly drafts: Drafts;
  readonly uploader: Uploader;

  private readonly downloads = new Map<string, Promise<void>>();
  private readonly lifetime = new AbortController();

  constructor(private readonly parts: ProofParts) {
    this.drafts = new Drafts(parts);
    this.uploader = new Uploader(parts, (entry) => this.followUp(entry));
  }

  /** Asks for the verdict on a task's latest proof. Throws what `failureOf` reads. */
  check(taskId: string): Promise<void> {
    return verifyProof(this.parts.http, taskId, this.lifetime.signal).finally(this.parts.sync);
  }

  /** A photo is downloaded once, and can be seen offline from then on. */
  async uriOf(photo: PhotoRef, size: PhotoSize): Promise<string | undefined> {
    const { device, http, prefix } = this.parts;
    if (!('id' in photo)) return device.files.uriOf(photo.fileRef);

    const key = `${prefix}${folders.copy}${photo.id}/${size}`;
    const cached = await device.fileCache.uriOf(key);
    if (cached) return cached;
    if (!this.downloads.has(key)) {
      const download = fetchPhoto(http, { id: photo.id, size }, this.lifetime.signal)
        .then((jpeg) => device.fileCache.write(key, jpeg))
        .finally(() => this.downloads.delete(key));
      this.downloads.set(key, download);
    }
    await this.downloads.get(key);
    return device.fileCache.uriOf(key);
  }

  /** What cannot be removed now goes the next time. */
  async tidy(): Promise<void> {
    await this.parts.save();
    if (!this.lifetime.signal.aborted) await removeUnneeded(this.parts).catch(() => undefined);
  }

  close(): void {
    this.lifetime.abort();
    this.uploader.stop();
  }

  private followUp({ changeId, proof }: ProofEntry): void {
    const submission = this.parts.store.getState().replica.rows.get('verification', changeId);
    // A failed check shows in its row, and the server runs one that was never asked for.
    if (submission?.checkState === 'pending') this.check(proof.taskId).catch(() => undefined);
    void this.tidy();
  }
}
