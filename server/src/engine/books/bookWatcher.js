import { getBookSubject, WATCHED_BOOKS_SUBJECT } from '../subjects.js';

const RENEWAL_INTERVAL_MS = 1000;

/** Tells the leader which books this process needs, so that it computes no others. */
export function createBookWatcher(messageBus) {
  const watches = new Set();
  let renewalTimer;

  function renewWatches() {
    if (watches.size > 0) {
      messageBus.publish(
        WATCHED_BOOKS_SUBJECT,
        [...watches].map(({ symbol }) => symbol),
      );
    }
  }

  return {
    /** Calls `listener` with a snapshot after the book changes. Returns a function that ends it. */
    watchBook(symbol, listener) {
      const watch = { symbol };
      const unsubscribe = messageBus.subscribe(getBookSubject(symbol), listener);
      watches.add(watch);
      messageBus.publish(WATCHED_BOOKS_SUBJECT, [symbol]);
      return () => {
        watches.delete(watch);
        unsubscribe();
      };
    },
    start() {
      renewalTimer = setInterval(renewWatches, RENEWAL_INTERVAL_MS);
    },
    stop() {
      clearInterval(renewalTimer);
    },
  };
}
