import { Decimal } from '@daric/trading-rules/decimal';
import { MarkPriceSampler } from '../../futures/MarkPriceSampler.js';
import { PositionIndex } from '../../futures/PositionIndex.js';
import { iterateMarketMakerLevels } from '../../liquidity/marketMakerLevels.js';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { compareAscending, compareDescending, PriceQueue } from './PriceQueue.js';
import { TriggerIndex } from './TriggerIndex.js';

/**
 * A market's settings and open orders. Its liquidity provider, which quotes levels without storing
 * orders, is the pool for spot and the market maker for futures.
 */
class MarketState {
  book = { buy: new PriceQueue(compareDescending), sell: new PriceQueue(compareAscending) };
  stopOrders = new TriggerIndex();
  hasUnpublishedBookChange = true;
  #ordersByUserId = new Map();

  constructor(row) {
    this.symbol = row.symbol;
    this.kind = row.kind;
    this.base = row.base;
    this.quote = row.quote;
    this.basePrecision = row.basePrecision;
    this.tickSize = Decimal(row.tickSize);
    this.stepSize = Decimal(row.stepSize);
    this.maxLeverage = row.maxLeverage;
    this.maintMarginRate = Decimal(row.maintMarginRate);
    this.applySettings(row);
  }

  /** Copies the settings that can change while a market has orders. */
  applySettings({ status, minNotional, maxPositionNotional }) {
    this.status = status;
    this.minNotional = Decimal(minNotional);
    this.maxPositionNotional = maxPositionNotional && Decimal(maxPositionNotional);
  }

  get isOpen() {
    return this.status === 'open';
  }

  /** Returns the set of the user's open orders, including pending stop orders. */
  getUserOrders(userId) {
    return this.#ordersByUserId.get(userId) ?? new Set();
  }

  addUserOrder(order) {
    this.#ordersByUserId.set(order.userId, this.getUserOrders(order.userId).add(order));
  }

  deleteUserOrder(order) {
    const orders = this.getUserOrders(order.userId);
    if (orders.delete(order) && orders.size === 0) {
      this.#ordersByUserId.delete(order.userId);
    }
  }
}

export class SpotMarketState extends MarketState {
  pool = null;
  futuresMarket = null;
  lastPrice = null;
  /** Stop orders that a trade of the current command has triggered, and that have not run yet. */
  triggeredOrders = [];

  get spotMarket() {
    return this;
  }

  get triggerReferencePrice() {
    return this.lastPrice;
  }

  get providerAccountId() {
    return this.pool.accountId;
  }

  iterateProviderLevels(side) {
    return this.pool ? this.pool.iterateLevels(side, this.stepSize) : [];
  }

  /** Flags both books that show the pool's levels. */
  flagPoolChange() {
    this.hasUnpublishedBookChange = true;
    if (this.futuresMarket) {
      this.futuresMarket.hasUnpublishedBookChange = true;
    }
  }
}

export class FuturesMarketState extends MarketState {
  providerAccountId = SYSTEM_ACCOUNT_IDS.futuresMarketMaker;
  positions = new PositionIndex();
  prices = new MarkPriceSampler();
  fundingInterval = null;
  publishedMarkData = null;
  /** The number of trades since the state was loaded. */
  tradeCount = 0;

  constructor(row, { spotMarket, marketMakerAccount }) {
    super(row);
    this.spotMarket = spotMarket;
    this.marketMakerAccount = marketMakerAccount;
  }

  get triggerReferencePrice() {
    return this.prices.markPrice;
  }

  iterateProviderLevels(side) {
    const canHedge = this.spotMarket.isOpen && this.spotMarket.pool;
    return this.isOpen && canHedge ? iterateMarketMakerLevels(this, side) : [];
  }
}
