/** Request and reply: `{ type, payload }`, answered by the process that holds the writer lock. */
export const COMMANDS_SUBJECT = 'engine.commands';

/** The trades of one committed batch, in id order. */
export const TRADES_SUBJECT = 'engine.trades';

/** The mark, index and funding data of the futures markets where it changed. */
export const MARK_PRICES_SUBJECT = 'engine.mark-prices';

/** `{ symbol, status }` after `setMarketStatus`. */
export const MARKET_STATUS_SUBJECT = 'engine.market-status';

/** The symbols whose books a process watches. */
export const WATCHED_BOOKS_SUBJECT = 'engine.watched-books';

export const getBookSubject = (symbol) => `engine.books.${symbol}`;
