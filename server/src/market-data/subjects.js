/** `{ statistics, markPrices }` each second: the markets that traded, and once a minute all. */
export const TICKER_UPDATE_SUBJECT = 'market-data.ticker-update';

/** `{ time }` every 3 s. */
export const HEARTBEAT_SUBJECT = 'market-data.heartbeat';
