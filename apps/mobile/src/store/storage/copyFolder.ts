import { type Entity, entityNames, groupBy, type Row, Snapshot } from '@crewlark/core';
import { z } from 'zod';
import type { Device } from '@/services/device';
import { type Copy, emptyCopy } from '../replica/replicaSlice';
import { keysBelow, removeKeys } from './keys';

// Android cannot read back a value of over 2 MB. This many characters are under 500 kB.
const CHUNK_LENGTH = 160_000;

const manifestSchema = z.object({
  cursor: z.string(),
  clockOffset: z.number(),
  buckets: z.array(z.object({ entity: z.enum(entityNames), chunks: z.array(z.string()) })),
});
type Manifest = z.infer<typeof manifestSchema>;

/** The rows of one entity whose ids begin alike, and the chunks that hold their JSON. */
type Bucket = Manifest['buckets'][number] & { rows: Row[] };

const bucketName = (entity: Entity, row?: Row): string => `${entity}.${row?.id[0]}`;

const sameRows = (a: Row[], b: Row[]): boolean =>
  a.length === b.length && a.every((row, index) => row === b[index]);

function split(text: string): string[] {
  if (text.length <= CHUNK_LENGTH) return [text];
  // Native storage would mangle half of a surrogate pair.
  const end = (text.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff ? CHUNK_LENGTH - 1 : CHUNK_LENGTH;
  return [text.slice(0, end), ...split(text.slice(end))];
}

/**
 * The confirmed rows. A changed bucket is written under new keys, and the manifest that names
 * them and holds the cursor is written last, so a crash leaves the old copy or the new one, whole.
 */
export class CopyFolder {
  private buckets = new Map<string, Bucket>();
  private saved = emptyCopy;
  private readonly manifestKey: string;

  constructor(
    private readonly device: Device,
    private readonly prefix: string,
  ) {
    this.manifestKey = `${prefix}manifest`;
  }

  /** A copy that is missing or damaged reads as empty, and so is pulled again. */
  async read(): Promise<Copy> {
    this.saved = await this.device
      .exclusively(this.prefix, () => this.readAll())
      .catch(() => emptyCopy);
    return this.saved;
  }

  async write(copy: Copy): Promise<void> {
    const { cursor, clockOffset } = copy;
    if (!cursor || (cursor === this.saved.cursor && clockOffset === this.saved.clockOffset)) return;
    await this.device.exclusively(this.prefix, () => this.writeAll({ ...copy, cursor }));
    this.saved = copy;
  }

  private async readJson(keys: string[]): Promise<unknown> {
    const texts = await Promise.all(keys.map((key) => this.device.storage.getItem(key)));
    return JSON.parse(z.array(z.string()).parse(texts).join(''));
  }

  private async readAll(): Promise<Copy> {
    const { buckets: listed, ...position } = manifestSchema.parse(
      await this.readJson([this.manifestKey]),
    );
    const buckets = await Promise.all(
      listed.map(async (bucket): Promise<Bucket> => {
        const rows = await this.readJson(bucket.chunks.map((chunk) => this.prefix + chunk));
        return { ...bucket, rows: rows as Row[] };
      }),
    );
    this.remember(buckets);
    const puts = buckets.flatMap(({ entity, rows }) =>
      rows.map((row) => ({ entity, id: row.id, row })),
    );
    return { ...position, confirmed: Snapshot.empty.with(puts) };
  }

  private async writeAll({ confirmed, ...position }: Copy & { cursor: string }): Promise<void> {
    const { storage } = this.device;
    const unclaimed = new Set(await keysBelow(storage, this.prefix));
    const keepOrWrite = async (entity: Entity, name: string, rows: Row[]): Promise<Bucket> => {
      const known = this.buckets.get(name);
      // Another tab may have replaced chunks that this one wrote.
      const intact = known?.chunks.every((chunk) => unclaimed.has(this.prefix + chunk));
      return known && intact && sameRows(known.rows, rows) ? known : this.writeBucket(entity, rows);
    };
    const buckets: Bucket[] = [];
    for (const entity of entityNames) {
      const groups = [...groupBy(confirmed.all(entity), (row) => bucketName(entity, row))];
      buckets.push(
        ...(await Promise.all(groups.map(([name, rows]) => keepOrWrite(entity, name, rows)))),
      );
    }

    const manifest: Manifest = {
      ...position,
      buckets: buckets.map(({ rows, ...listed }) => listed),
    };
    await storage.setItem(this.manifestKey, JSON.stringify(manifest));
    this.remember(buckets);
    unclaimed.delete(this.manifestKey);
    for (const chunk of buckets.flatMap(({ chunks }) => chunks))
      unclaimed.delete(this.prefix + chunk);
    await removeKeys(storage, [...unclaimed]);
  }

  private async writeBucket(entity: Entity, rows: Row[]): Promise<Bucket> {
    const chunks = await Promise.all(
      split(JSON.stringify(rows)).map(async (text) => {
        const chunk = this.device.randomId();
        await this.device.storage.setItem(this.prefix + chunk, text);
        return chunk;
      }),
    );
    return { entity, chunks, rows };
  }

  private remember(buckets: Bucket[]): void {
    this.buckets = new Map(
      buckets.map((bucket) => [bucketName(bucket.entity, bucket.rows[0]), bucket]),
    );
  }
}
