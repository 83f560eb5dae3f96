import { createRequire } from 'node:module';
import { compareDecimals } from '@daric/trading-rules/decimal';

// The package is CommonJS with a `default` member, which ESM loaders unwrap inconsistently.
const { default: BTree } = createRequire(import.meta.url)('sorted-btree');

export const compareAscending = compareDecimals;
export const compareDescending = (first, second) => compareDecimals(second, first);

/** Items sorted by price, and by insertion at an equal price. Updates are O(log n). */
export class PriceQueue {
  #itemsByPrice;
  #comparePrices;

  constructor(comparePrices) {
    this.#itemsByPrice = new BTree(undefined, comparePrices);
    this.#comparePrices = comparePrices;
  }

  getFirstPrice() {
    return this.#itemsByPrice.minKey() ?? null;
  }

  add(price, item) {
    let items = this.#itemsByPrice.get(price);
    if (!items) {
      items = new Set();
      this.#itemsByPrice.set(price, items);
    }
    items.add(item);
  }

  delete(price, item) {
    const items = this.#itemsByPrice.get(price);
    if (items?.delete(item) && items.size === 0) {
      this.#itemsByPrice.delete(price);
    }
  }

  /** Lists the items from the first price through `lastPrice`. */
  listThrough(lastPrice) {
    const firstPrice = this.getFirstPrice();
    if (!firstPrice || this.#comparePrices(firstPrice, lastPrice) > 0) {
      return [];
    }
    return this.#itemsByPrice
      .getRange(firstPrice, lastPrice, true)
      .flatMap(([, items]) => [...items]);
  }

  /** The queue must not change during the iteration. */
  *[Symbol.iterator]() {
    for (const items of this.#itemsByPrice.values()) {
      yield* items;
    }
  }
}
