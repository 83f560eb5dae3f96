import { createRequire } from 'node:module';

// The package is CommonJS with a `default` member, which ESM loaders unwrap inconsistently.
const { default: BTree } = createRequire(import.meta.url)('sorted-btree');

export const compareAscending = (first, second) => first.cmp(second);
export const compareDescending = (first, second) => second.cmp(first);

/** Items sorted by price, and by insertion at an equal price. Updates are O(log n). */
export class PriceQueue {
  #itemsByPrice;
  /** The same sets by the price's text: a lookup here is cheaper than the tree's comparisons. */
  #itemsByPriceText = new Map();
  #comparePrices;

  constructor(comparePrices) {
    this.#itemsByPrice = new BTree(undefined, comparePrices);
    this.#comparePrices = comparePrices;
  }

  getFirstPrice() {
    return this.#itemsByPrice.minKey() ?? null;
  }

  add(price, item) {
    const priceText = price.toString();
    let items = this.#itemsByPriceText.get(priceText);
    if (!items) {
      items = new Set();
      this.#itemsByPriceText.set(priceText, items);
      this.#itemsByPrice.set(price, items);
    }
    items.add(item);
  }

  delete(price, item) {
    const priceText = price.toString();
    const items = this.#itemsByPriceText.get(priceText);
    if (items?.delete(item) && items.size === 0) {
      this.#itemsByPriceText.delete(priceText);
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
