import { setTimeout as delay } from 'node:timers/promises';
import { getBookSubject, WATCHED_BOOKS_SUBJECT } from '../subjects.js';

const PUBLISH_INTERVAL_MS = 100;
const WATCH_TTL_MS = 5000;

/** Publishes the watched books that have changed. Returns a function that stops it. */
export function startBookPublisher({ messageBus, logger }, execute) {
  const expiryTimesBySymbol = new Map();
  let isStopped = false;

  const unsubscribe = messageBus.subscribe(WATCHED_BOOKS_SUBJECT, (symbols) => {
    symbols.forEach((symbol) => expiryTimesBySymbol.set(symbol, performance.now() + WATCH_TTL_MS));
  });

  function listWatchedSymbols() {
    for (const [symbol, expiryTime] of expiryTimesBySymbol) {
      if (expiryTime < performance.now()) {
        expiryTimesBySymbol.delete(symbol);
      }
    }
    return [...expiryTimesBySymbol.keys()];
  }

  async function publishChangedBooks() {
    const symbols = listWatchedSymbols();
    if (symbols.length > 0) {
      const books = await execute('takeChangedBooks', { symbols });
      books.forEach((book) => messageBus.publish(getBookSubject(book.symbol), book));
    }
  }

  // The delay follows each publication, so a slow batch cannot bring two of them closer together.
  async function runPublishLoop() {
    while (!isStopped) {
      await publishChangedBooks().catch((err) => logger.warn({ err }, 'Publishing books failed'));
      await delay(PUBLISH_INTERVAL_MS);
    }
  }

  const publishLoop = runPublishLoop();
  return async function stopBookPublisher() {
    isStopped = true;
    unsubscribe();
    await publishLoop;
  };
}
