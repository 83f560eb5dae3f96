import { ApiError } from '../../http/ApiError.js';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { FuturesMarketState, SpotMarketState } from './MarketState.js';

const createMarketNotFoundError = (symbol) =>
  new ApiError(404, 'market_not_found', `symbol=${symbol} is not a listed market`);

/** What the writer holds in memory. It is rebuilt from PostgreSQL after a failed batch. */
export class EngineState {
  markets = new Map();
  openOrders = new Map();
  openPositions = new Map();
  #lastSerials;

  /**
   * @param {Map<string, object>} residentAccounts The balances of the pools, the futures market
   *   maker and the insurance fund. Only the engine changes them, so they stay in memory.
   * @param {Record<string, number>} lastSerials The highest value used so far, by counter name.
   */
  constructor(residentAccounts, lastSerials) {
    this.residentAccounts = residentAccounts;
    this.#lastSerials = lastSerials;
  }

  /** Returns the next value of the counter `order`, `priority`, `trade`, `fill` or `position`. */
  allocateSerial(counterName) {
    this.#lastSerials[counterName] += 1;
    return String(this.#lastSerials[counterName]);
  }

  /** Adds the markets that are new in `rows`, and updates the settings of the others. */
  applyMarketRows(rows) {
    for (const kind of ['spot', 'futures']) {
      for (const row of rows.filter((candidate) => candidate.kind === kind)) {
        if (this.markets.has(row.symbol)) {
          this.markets.get(row.symbol).applySettings(row);
        } else {
          this.markets.set(row.symbol, this.#createMarket(row));
        }
      }
    }
  }

  #createMarket(row) {
    if (row.kind === 'spot') {
      return new SpotMarketState(row);
    }
    const spotMarket = this.markets.get(`${row.base}-${row.quote}`);
    const marketMakerAccount = this.residentAccounts.get(SYSTEM_ACCOUNT_IDS.futuresMarketMaker);
    spotMarket.futuresMarket = new FuturesMarketState(row, { spotMarket, marketMakerAccount });
    return spotMarket.futuresMarket;
  }

  listMarkets(kind) {
    return [...this.markets.values()].filter((market) => !kind || market.kind === kind);
  }

  /** Returns a market of any status, for operator commands. */
  getMarket(symbol) {
    if (!this.markets.has(symbol)) {
      throw createMarketNotFoundError(symbol);
    }
    return this.markets.get(symbol);
  }

  /** Returns a market that traders can see. */
  getListedMarket(symbol) {
    const market = this.getMarket(symbol);
    if (market.status === 'hidden') {
      throw createMarketNotFoundError(symbol);
    }
    return market;
  }

  getOpenMarket(symbol) {
    const market = this.getListedMarket(symbol);
    if (!market.isOpen) {
      throw new ApiError(409, 'market_halted', `symbol=${symbol} is halted`);
    }
    return market;
  }

  addOrder(order) {
    this.openOrders.set(order.id, order);
    order.market.addUserOrder(order);
  }

  deleteOrder(order) {
    this.openOrders.delete(order.id);
    order.market.deleteUserOrder(order);
  }

  /** Adds `position`, or updates its triggers. */
  indexPosition(position) {
    this.openPositions.set(position.id, position);
    position.market.positions.set(position);
  }

  deletePosition(position) {
    this.openPositions.delete(position.id);
    position.market.positions.delete(position);
  }
}
