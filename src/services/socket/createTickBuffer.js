const FLUSH_INTERVAL_MS = 250;

const createEmptyBatch = () => ({ tickersBySymbol: {}, booksBySymbol: {}, trades: [] });

/** Collects tick frames, and passes them to `onFlush` as one batch at most every FLUSH_INTERVAL_MS. */
export function createTickBuffer(onFlush) {
  let batch = createEmptyBatch();
  let flushTimer = null;

  function flushBatch() {
    const fullBatch = batch;
    batch = createEmptyBatch();
    flushTimer = null;
    onFlush(fullBatch);
  }

  function addFrame({ t: frameType, ...entity }) {
    if (frameType === 'ticker') {
      batch.tickersBySymbol[entity.symbol] = entity;
    } else if (frameType === 'book') {
      batch.booksBySymbol[entity.symbol] = entity;
    } else if (frameType === 'trade') {
      batch.trades.push(entity);
    }
    batch.receivedAtMs = Date.now();
    flushTimer ??= setTimeout(flushBatch, FLUSH_INTERVAL_MS);
  }

  return { addFrame, stop: () => clearTimeout(flushTimer) };
}
