const getBookTopic = (symbol) => `book:${symbol}`;

/** Relays the engine's book snapshots for the markets that this process's sockets subscribe to. */
export function createBookFeed({ logger, services }, topics) {
  const watchesBySymbol = new Map();

  function broadcastBook(watch, book) {
    watch.lastFrame = { t: 'book', ...book };
    topics.broadcastFrames(getBookTopic(watch.symbol), [watch.lastFrame]);
  }

  function startWatch(symbol) {
    const watch = { symbol, lastFrame: null };
    watch.unwatch = services.engine.watchBook(symbol, (book) => broadcastBook(watch, book));
    watchesBySymbol.set(symbol, watch);
    return watch;
  }

  async function fetchFirstBook(watch) {
    try {
      const book = await services.engine.execute('getBook', { symbol: watch.symbol });
      // A snapshot that the engine published during the request may be newer than the reply.
      if (!watch.lastFrame) {
        broadcastBook(watch, book);
      }
    } catch (err) {
      logger.warn({ err, symbol: watch.symbol }, 'Book request failed');
    }
  }

  return {
    /** Returns the frames for a new subscriber: the last snapshot, or none while it is requested. */
    watchBook(symbol) {
      const watch = watchesBySymbol.get(symbol) ?? startWatch(symbol);
      if (topics.countSubscribers(getBookTopic(symbol)) === 1) {
        watch.lastFrame = null;
        fetchFirstBook(watch);
      }
      return watch.lastFrame ? [watch.lastFrame] : [];
    },

    listWatchedSymbols: () => [...watchesBySymbol.keys()],

    /** Releases the books without subscribers, and repeats each first request that failed. */
    async maintainWatches() {
      for (const [symbol, watch] of watchesBySymbol) {
        if (topics.countSubscribers(getBookTopic(symbol)) === 0) {
          watch.unwatch();
          watchesBySymbol.delete(symbol);
        } else if (!watch.lastFrame) {
          await fetchFirstBook(watch);
        }
      }
    },

    discardSnapshots() {
      for (const watch of watchesBySymbol.values()) {
        watch.lastFrame = null;
      }
    },

    unwatchAllBooks() {
      watchesBySymbol.forEach((watch) => watch.unwatch());
    },
  };
}
