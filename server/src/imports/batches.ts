import { setImmediate as otherWork } from 'node:timers/promises';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

export const BATCH_ROWS = 500;

export const pack = (items: unknown[]): Uint8Array => deflateRawSync(JSON.stringify(items), { level: 1 });

/** A long list, kept as compressed batches: as objects, 100,000 rows would fill hundreds of megabytes. */
export class Batches<Item> {
  size = 0;
  private readonly packed: Uint8Array[] = [];
  private readonly open: Item[] = [];

  add(item: Item) {
    this.size += 1;
    if (this.open.push(item) === BATCH_ROWS) this.packed.push(pack(this.open.splice(0)));
  }

  addPacked(batch: Uint8Array, size: number) {
    this.size += size;
    this.packed.push(batch);
  }

  /** The embedded database answers without a turn of the event loop, so each batch gives it one. */
  async *[Symbol.asyncIterator](): AsyncGenerator<Item[]> {
    for (const batch of this.packed) {
      yield JSON.parse(inflateRawSync(batch).toString());
      await otherWork();
    }
    if (this.open.length) yield this.open;
  }
}
