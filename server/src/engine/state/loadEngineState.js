import { Decimal } from '@daric/trading-rules/decimal';
import { listCurrentFundingIntervals } from '../../futures/fundingRepository.js';
import { listOpenPositionRecords } from '../../futures/positionRepository.js';
import { groupBalanceRows } from '../../ledger/AccountBalances.js';
import { listBalanceRows } from '../../ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../ledger/systemAccounts.js';
import { LiquidityPool } from '../../liquidity/LiquidityPool.js';
import { listPoolRows } from '../../liquidity/poolRepository.js';
import { listAllMarkets } from '../../markets/marketRepository.js';
import { enqueueOrder } from '../../orders/orderLifecycle.js';
import { listOpenOrderRecords } from '../../orders/orderRepository.js';
import { getLastSerials, listLastPrices } from '../engineRepository.js';
import { getMidPrice } from '../matching/offers.js';
import { EngineState } from './EngineState.js';

async function loadResidentAccounts(db, poolRows) {
  const accountIds = [
    SYSTEM_ACCOUNT_IDS.futuresMarketMaker,
    SYSTEM_ACCOUNT_IDS.insuranceFund,
    ...poolRows.map(({ accountId }) => accountId),
  ];
  return groupBalanceRows(accountIds, await listBalanceRows(db, accountIds));
}

/** Rebuilds the engine's state. The caller holds the writer lock, so the tables do not change. */
export async function loadEngineState(db) {
  const poolRows = await listPoolRows(db);
  const state = new EngineState(await loadResidentAccounts(db, poolRows), await getLastSerials(db));
  state.applyMarketRows(await listAllMarkets(db));

  for (const row of poolRows) {
    const market = state.getMarket(row.symbol);
    market.pool = new LiquidityPool(market, state.residentAccounts.get(row.accountId), row);
  }
  for (const { symbol, price } of await listLastPrices(db)) {
    state.getMarket(symbol).lastPrice = Decimal(price);
  }
  for (const order of await listOpenOrderRecords(db)) {
    order.market = state.getMarket(order.symbol);
    state.addOrder(order);
    enqueueOrder(order);
  }
  for (const position of await listOpenPositionRecords(db)) {
    position.market = state.getMarket(position.symbol);
    state.indexPosition(position);
  }
  for (const interval of await listCurrentFundingIntervals(db)) {
    state.getMarket(interval.symbol).fundingInterval = interval;
  }
  for (const market of state.listMarkets('futures')) {
    market.prices.addSample(getMidPrice(market.spotMarket));
  }
  return state;
}
