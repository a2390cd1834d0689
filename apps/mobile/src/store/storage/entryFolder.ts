import { compareText } from '@crewlark/core';
import type { z } from 'zod';
import type { DeviceStorage } from '@/services/device';
import type { OutboxEntry } from '../replica/outbox';
import { keysBelow } from './keys';

/**
 * Entries stored under one key each. It only ever removes a key that it has read or written, so it
 * destroys neither another tab's entries nor those that it could not read.
 */
export class EntryFolder<Entry extends OutboxEntry> {
  private readonly stored = new Map<string, Entry>();
  private readonly seen = new Set<string>();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
    private readonly schema: z.ZodType<Entry>,
  ) {}

  /** The entries not met before that `accepts` takes, oldest first. `complete` if no read failed. */
  async readNew(
    accepts: (entry: Entry) => boolean = () => true,
  ): Promise<{ entries: Entry[]; complete: boolean }> {
    const keys = await keysBelow(this.storage, this.prefix).catch(() => undefined);
    const unseen = keys?.filter((key) => !this.seen.has(key.slice(this.prefix.length))) ?? [];
    const reads = await Promise.all(unseen.map((key) => this.read(key).catch(() => undefined)));
    const entries = reads.flatMap((entry) => (entry && accepts(entry) ? entry : []));
    for (const entry of entries) {
      this.seen.add(entry.changeId);
      this.stored.set(entry.changeId, entry);
    }
    entries.sort((a, b) => compareText(a.at, b.at));
    return { entries, complete: keys !== undefined && !reads.includes(undefined) };
  }

  /** Writes those that are new or changed, in order, so that a crash cannot leave a gap. */
  async write(entries: readonly Entry[]): Promise<void> {
    for (const entry of entries) {
      if (this.stored.get(entry.changeId) === entry) continue;
      this.seen.add(entry.changeId);
      await this.storage.setItem(this.prefix + entry.changeId, JSON.stringify(entry));
      this.stored.set(entry.changeId, entry);
    }
  }

  /** The stored entries that are no longer among `current`. */
  leftOver(current: readonly Entry[]): Entry[] {
    const ids = new Set(current.map(({ changeId }) => changeId));
    return [...this.stored.values()].filter(({ changeId }) => !ids.has(changeId));
  }

  async remove(entries: readonly Entry[]): Promise<void> {
    await Promise.all(
      entries.map(async ({ changeId }) => {
        await this.storage.removeItem(this.prefix + changeId);
        this.stored.delete(changeId);
      }),
    );
  }

  private async read(key: string): Promise<Entry | null> {
    const text = await this.storage.getItem(key);
    return text === null ? null : this.schema.parse(JSON.parse(text));
  }
}
