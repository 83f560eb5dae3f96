import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './startTestServer.js';
import {
  createTestMarket,
  expectReconciled,
  getBalance,
  placeOrder,
  sendOrder,
} from './trading.js';

/**
 * Starts one server for the test file, and reconciles its ledger after each test.
 * Returns a function that gives the server.
 */
export function registerTradingServer(options) {
  let server;
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterEach(() => expectReconciled(server));
  afterAll(() => server.stop());
  return () => server;
}

/** Creates a user whose order methods are bound to `symbol`. */
export async function createTrader(server, symbol, balances) {
  const user = await server.createTestUser({ balances });
  return {
    ...user,
    sendOrder: (body) => sendOrder(user, { symbol, ...body }),
    placeBuy: (body) => placeOrder(user, { symbol, side: 'buy', ...body }),
    placeSell: (body) => placeOrder(user, { symbol, side: 'sell', ...body }),
    getBalance: (asset = 'USDT') => getBalance(user, asset),
  };
}

/** Creates a spot market, a buyer with 1000 USDT and a seller with 10 of the base asset. */
export async function createSpotFixture(server, settings) {
  const { base, spotSymbol: symbol } = await createTestMarket(server, settings);
  const createSpotTrader = (balances) => createTrader(server, symbol, balances);
  const buyer = await createSpotTrader({ USDT: '1000' });
  const seller = await createSpotTrader({ [base]: '10' });

  async function executeTradeAt(price) {
    await seller.placeSell({ price, qty: '0.1' });
    await buyer.placeBuy({ price, qty: '0.1' });
  }

  return { base, symbol, buyer, seller, createSpotTrader, executeTradeAt };
}
