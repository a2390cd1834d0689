import type { Storage } from 'redux-persist';
import type { Device } from '@/services/device';
import { type OutboxEntry, outboxEntry, type RefusedEntry, refusedEntry } from '../replica/outbox';
import type { StoredReplica } from '../replica/replicaSlice';
import { CopyFolder } from './copyFolder';
import { EntryFolder } from './entryFolder';
import { folders, keysBelow, removeKeys } from './keys';

const COPY_DELAY_MS = 300;
const RETRY_DELAY_MS = 5000;
/** After this many failed looks, an entry counts as unreadable and stops holding up the rest. */
const READ_TRIES = 5;

/**
 * redux-persist's storage engine for a replica. Entries are written at once and the copy a little
 * later, and an entry that the server has applied stays stored until the copy with its effect is.
 */
export class ReplicaStorage implements Storage {
  private readonly outbox: EntryFolder<OutboxEntry>;
  private readonly refused: EntryFolder<RefusedEntry>;
  private readonly copy: CopyFolder;

  private latest?: StoredReplica;
  private entryWrites = Promise.resolve();
  private copyWrites = Promise.resolve();
  private copyTimer?: ReturnType<typeof setTimeout>;
  private looksLeft = 0;
  private closed = false;

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
    private readonly onHealth: (fails: boolean) => void,
  ) {
    this.outbox = new EntryFolder(device.storage, prefix + folders.outbox, outboxEntry);
    this.refused = new EntryFolder(device.storage, prefix + folders.refused, refusedEntry);
    this.copy = new CopyFolder(device, prefix + folders.copy);
  }

  async getItem(): Promise<StoredReplica> {
    const [outbox, refused, copy] = await Promise.all([
      this.outbox.readNew(),
      this.refused.readNew(),
      this.copy.read(),
    ]);
    if (!outbox.complete) this.lookAgain();
    const refusedIds = new Set(refused.entries.map(({ changeId }) => changeId));
    const unanswered = outbox.entries.filter(({ changeId }) => !refusedIds.has(changeId));
    return { copy, outbox: unanswered, refused: refused.entries };
  }

  /** Resolves once the entries are stored, or have failed to be. */
  setItem(_key: string, state: Partial<StoredReplica>): Promise<void> {
    const { copy, outbox, refused } = state;
    // A flush before the first read hands over an empty state.
    if (copy && outbox && refused && !this.closed) {
      this.latest = { copy, outbox, refused };
      this.saveCopyIn(COPY_DELAY_MS);
    }
    return this.saveEntries().catch(() => this.onHealth(true));
  }

  async removeItem(): Promise<void> {
    await removeKeys(this.device.storage, await keysBelow(this.device.storage, this.prefix));
  }

  /** Makes the next `recover` look for entries that this run of the app does not know. */
  lookAgain(): void {
    this.looksLeft = READ_TRIES;
  }

  /** Entries that another tab left behind, or that could not be read before. */
  async recover(): Promise<{ entries: OutboxEntry[]; complete: boolean }> {
    if (this.looksLeft === 0) return { entries: [], complete: true };
    // The tab that holds an entry may still undo it.
    const found = await this.outbox.readNew(({ heldUntil = 0 }) => heldUntil < this.device.now());
    this.looksLeft = found.complete ? 0 : this.looksLeft - 1;
    // Until the store hands them back, they must not look like entries that it has finished with.
    this.latest &&= { ...this.latest, outbox: [...this.latest.outbox, ...found.entries] };
    const entries = found.entries.map(({ heldUntil, ...entry }) => entry);
    return { entries, complete: this.looksLeft === 0 };
  }

  saveCopy(): Promise<void> {
    clearTimeout(this.copyTimer);
    this.copyTimer = undefined;
    return (this.copyWrites = this.copyWrites.then(() => this.writeCopy()));
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.saveCopy();
    this.latest = undefined;
  }

  private saveCopyIn(delay: number): void {
    if (!this.closed) this.copyTimer ??= setTimeout(() => void this.saveCopy(), delay);
  }

  private saveEntries(): Promise<void> {
    const write = async (): Promise<void> => {
      if (!this.latest) return;
      const { outbox, refused } = this.latest;
      const undone = this.outbox.leftOver(outbox).filter((entry) => entry.heldUntil);
      await this.outbox.remove(undone);
      await this.outbox.write(outbox);
      await this.refused.write(refused);
      await this.refused.remove(this.refused.leftOver(refused));
    };
    return (this.entryWrites = this.entryWrites.then(write, write));
  }

  private async writeCopy(): Promise<void> {
    if (!this.latest) return;
    const { copy, outbox } = this.latest;
    const answered = this.outbox.leftOver(outbox);
    try {
      await this.saveEntries();
      await this.copy.write(copy);
      await this.outbox.remove(answered);
      this.onHealth(false);
    } catch {
      this.onHealth(true);
      this.saveCopyIn(RETRY_DELAY_MS);
    }
  }
}
