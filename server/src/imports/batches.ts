import { setImmediate as otherWork } from 'node:timers/promises';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

export const BATCH_ROWS = 500;

/** A long list, kept as compressed batches: as objects, 100,000 rows would fill hundreds of megabytes. */
export class Batches<Item> {
  size = 0;
  private readonly packed: Buffer[] = [];
  private readonly open: Item[] = [];

  add(item: Item) {
    this.size += 1;
    if (this.open.push(item) < BATCH_ROWS) return;
    this.packed.push(deflateRawSync(JSON.stringify(this.open.splice(0)), { level: 1 }));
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
