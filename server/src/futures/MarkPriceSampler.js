/** Derives the mark price, the median of the last three samples of the index price. */
export class MarkPriceSampler {
  indexPrice = null;
  markPrice = null;
  /** The latest mark price, kept while there is none. */
  lastKnownMarkPrice = null;
  #samples = null;

  /** A null `indexPrice` clears the mark price. The next sample then stands for all three. */
  addSample(indexPrice) {
    this.indexPrice = indexPrice;
    if (!indexPrice) {
      this.#samples = null;
      this.markPrice = null;
      return;
    }
    const previousSamples = this.#samples?.slice(1) ?? [indexPrice, indexPrice];
    this.#samples = [...previousSamples, indexPrice];
    this.markPrice = this.#samples.toSorted((first, second) => first.cmp(second))[1];
    this.lastKnownMarkPrice = this.markPrice;
  }
}
