import { compareAscending, compareDescending, PriceQueue } from './PriceQueue.js';

/** Items that wait for a price to rise or fall to their trigger. A miss costs two comparisons. */
export class TriggerIndex {
  #queues = { rise: new PriceQueue(compareAscending), fall: new PriceQueue(compareDescending) };
  #triggersByItem = new Map();

  /** Replaces the trigger of `item`. A null `price` removes it. */
  set(item, direction, price) {
    this.delete(item);
    if (price) {
      this.#triggersByItem.set(item, { direction, price });
      this.#queues[direction].add(price, item);
    }
  }

  delete(item) {
    const trigger = this.#triggersByItem.get(item);
    if (trigger) {
      this.#triggersByItem.delete(item);
      this.#queues[trigger.direction].delete(trigger.price, item);
    }
  }

  /** Lists the items whose trigger `price` has reached, in the order in which it passed them. */
  listTriggered(price) {
    return this.#queues.rise.listThrough(price).concat(this.#queues.fall.listThrough(price));
  }
}
