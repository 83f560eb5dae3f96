import { Decimal, ZERO } from '@daric/trading-rules/decimal';
import { ApiError } from '../http/ApiError.js';
import { listAllMarkets } from '../markets/marketRepository.js';
import { updateMarketStatus, updateMaxPositionNotional } from './engineRepository.js';
import { settleMarket } from './matching/settleMarket.js';
import { MARKET_STATUS_SUBJECT } from './subjects.js';

const MARKET_STATUSES = ['hidden', 'open', 'halted'];

/** Makes the engine see markets that were inserted or changed by SQL. */
export const loadMarkets = {
  async apply(batch) {
    await batch.flushWrites();
    batch.state.applyMarketRows(await listAllMarkets(batch.transaction));
    batch.state.listMarkets('spot').forEach((market) => settleMarket(batch, market));
    return {};
  },
};

export const setMarketStatus = {
  apply(batch, { symbol, status }) {
    const market = batch.state.getMarket(symbol);
    if (!MARKET_STATUSES.includes(status)) {
      throw new ApiError(400, 'invalid_request', `status=${status} is not a market status`);
    }
    market.status = status;
    batch.addWrite((db) => updateMarketStatus(db, symbol, status));
    batch.addMessage(MARKET_STATUS_SUBJECT, { symbol, status });
    settleMarket(batch, market);
    return { symbol, status };
  },
};

/** A null `maxPositionNotional` restores the default. */
export const setMaxPositionNotional = {
  apply(batch, { symbol, maxPositionNotional }) {
    const market = batch.state.getMarket(symbol);
    if (maxPositionNotional && ZERO.gte(maxPositionNotional)) {
      throw new ApiError(
        400,
        'invalid_request',
        `maxPositionNotional=${maxPositionNotional} is not positive`,
      );
    }
    market.maxPositionNotional = maxPositionNotional && Decimal(maxPositionNotional);
    batch.addWrite((db) => updateMaxPositionNotional(db, symbol, maxPositionNotional));
    return { symbol, maxPositionNotional };
  },
};
