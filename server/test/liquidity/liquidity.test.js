import { Decimal } from '@daric/trading-rules/decimal';
import { describe, expect, test } from 'vitest';
import { creditAccount } from '../../dev/creditAccount.js';
import { listPositions } from '../../src/futures/positionRepository.js';
import { listBalances } from '../../src/ledger/ledgerRepository.js';
import { SYSTEM_ACCOUNT_IDS } from '../../src/ledger/systemAccounts.js';
import { createPoolFixture } from '../support/futuresFixture.js';
import { allocateFunds, expectProblem, getBook, getOrder, readBody } from '../support/trading.js';
import { registerTradingServer } from '../support/tradingFixture.js';

const MARKET_MAKER_ID = SYSTEM_ACCOUNT_IDS.futuresMarketMaker;

const getServer = registerTradingServer();
const createFixture = (settings) => createPoolFixture(getServer(), settings);
const executeCommand = (type, payload) => getServer().services.engine.execute(type, payload);

const getPool = async (symbol) =>
  (await executeCommand('listPools')).find((pool) => pool.symbol === symbol);

async function getMarketMakerBalance(asset) {
  const balances = await listBalances(getServer().pool, MARKET_MAKER_ID);
  return balances.find((balance) => balance.asset === asset).available;
}

const listMarketMakerPositions = (symbol) =>
  listPositions(getServer().pool, { userId: MARKET_MAKER_ID, status: 'open', symbol, limit: 10 });

async function reduceMarketMakerUsdt(targetBalance) {
  await executeCommand('transferFunds', {
    fromAccountId: MARKET_MAKER_ID,
    toAccountId: SYSTEM_ACCOUNT_IDS.external,
    asset: 'USDT',
    amount: Decimal(await getMarketMakerBalance('USDT'))
      .minus(targetBalance)
      .toString(),
    type: 'allocation',
  });
}

describe('spot pool', () => {
  test('quotes the grid around its initial price', async () => {
    const { spotSymbol } = await createFixture();

    expect(await getBook(getServer(), spotSymbol, 2)).toMatchObject({
      bids: [
        ['63987.2', '3.90605'],
        ['63974.4', '3.90645'],
      ],
      asks: [
        ['64012.8', '3.90567'],
        ['64025.7', '3.90527'],
      ],
    });
  });

  test('lets traders fill first at an equal price', async () => {
    const { spotSymbol, spotTrader, createTrader } = await createFixture();
    const buyer = await createTrader('100000');
    const ask = await spotTrader.placeSell({ price: '64012.8', qty: '1' });

    await buyer.placeBuy({ symbol: spotSymbol, qty: '1' });

    expect(await getOrder(spotTrader, ask)).toMatchObject({ status: 'filled' });
  });

  test('restarts its grid at the current price when funds are added', async () => {
    const { base, spotSymbol, movePrice } = await createFixture();
    await movePrice('65000');
    const { price, baseBalance } = await getPool(spotSymbol);
    await creditAccount(getServer(), SYSTEM_ACCOUNT_IDS.operator, {
      [base]: '1000',
      USDT: '70000000',
    });

    const pool = await executeCommand('fundPool', { symbol: spotSymbol, baseAmount: '1000' });

    expect(pool).toMatchObject({
      initialPrice: price,
      initialBase: Decimal(baseBalance).plus(1000).toString(),
    });
  });

  test('takes nothing when the operator has the base but not the USDT', async () => {
    const { base, spotSymbol } = await createFixture();
    await creditAccount(getServer(), SYSTEM_ACCOUNT_IDS.operator, { [base]: '100000' });

    await expect(
      executeCommand('fundPool', { symbol: spotSymbol, baseAmount: '100000' }),
    ).rejects.toMatchObject({ code: 'insufficient_balance' });

    expect(await getPool(spotSymbol)).toMatchObject({ baseBalance: '39062.5' });
  });

  test('shows the same book after a restart', async () => {
    const { spotSymbol, spotTrader } = await createFixture();
    await spotTrader.placeBuy({ qty: '10' });
    const book = await getBook(getServer(), spotSymbol);

    await getServer().restart();

    expect(await getBook(getServer(), spotSymbol)).toEqual(book);
  });
});

describe('futures market maker', () => {
  test("quotes the pool's levels in whole steps and carries the remainder", async () => {
    const { symbol } = await createFixture({ futuresStepSize: '1' });

    const { asks } = await getBook(getServer(), symbol, 2);

    expect(asks).toEqual([
      ['64012.8', '3'],
      ['64025.7', '4'],
    ]);
  });

  test('hedges each fill with the pool', async () => {
    const { base, spotSymbol, createTrader } = await createFixture();
    const trader = await createTrader('10000');

    await trader.placeBuy({ qty: '1', leverage: 20 });

    expect(await getPool(spotSymbol)).toMatchObject({ baseBalance: '39061.5' });
    expect(await getMarketMakerBalance(base)).toBe('39063.5');
  });

  test('offsets its own long and short', async () => {
    const { symbol, createTrader } = await createFixture();
    const trader = await createTrader('10000');

    await trader.placeBuy({ qty: '0.4', leverage: 20 });
    await trader.placeSell({ qty: '1', leverage: 20 });

    expect(await listMarketMakerPositions(symbol)).toMatchObject([
      { side: 'long', qty: '0.6', leverage: 1 },
    ]);
  });

  test('bids only for the base that it can hedge with', async () => {
    const { base, symbol } = await createFixture({ hasMarketMaker: false });
    expect((await getBook(getServer(), symbol)).bids).toEqual([]);

    await allocateFunds(getServer(), 'futuresMarketMaker', { [base]: '0.5' });

    expect((await getBook(getServer(), symbol)).bids).toEqual([['63987.2', '0.5']]);
  });

  test('offers only what its USDT can both hedge and margin', async () => {
    const { symbol } = await createFixture();
    await reduceMarketMakerUsdt('64012.8');

    expect((await getBook(getServer(), symbol)).asks).toEqual([['64012.8', '0.5']]);
  });

  test('unwinds its hedge when it is auto-deleveraged', async () => {
    const { base, createTrader, movePrice } = await createFixture({ gridSpacing: '0.01' });
    const trader = await createTrader('10000');
    await trader.placeBuy({ qty: '1', leverage: 20 });
    const [position] = await trader.listOpenPositions();

    await movePrice('50000');

    expect(await trader.getPosition(position)).toMatchObject({
      exitPrice: position.bankruptcyPrice,
    });
    expect(await getMarketMakerBalance(base)).toBe('39062.5');
  });

  test('buys its hedge back with the margin that auto-deleveraging releases', async () => {
    const { base, createTrader, movePrice } = await createFixture({ gridSpacing: '0.01' });
    const trader = await createTrader('10000');
    await trader.placeSell({ qty: '1', leverage: 20 });
    await reduceMarketMakerUsdt('0');
    const hedgedBase = await getMarketMakerBalance(base);

    await movePrice('68000');

    const repurchasedQty = Decimal(await getMarketMakerBalance(base)).minus(hedgedBase);
    expect(repurchasedQty.toNumber()).toBeGreaterThan(0.95);
  });

  test('ends a hedge when its balance buys only a qty whose cost rounds to zero', async () => {
    const { createTrader, movePrice } = await createFixture({
      price: '0.3',
      tickSize: '0.0001',
      stepSize: '0.00000001',
      gridSpacing: '0.01',
      poolValue: '300000',
    });
    const trader = await createTrader('100');
    await trader.placeSell({ qty: '1000', leverage: 20 });
    await reduceMarketMakerUsdt('0.00000001');

    await movePrice('0.4');

    expect(await trader.listOpenPositions()).toEqual([]);
  });

  test('pays a loss beyond its margin in full', async () => {
    const { createTrader, movePrice } = await createFixture({ gridSpacing: '0.01' });
    const trader = await createTrader('10000');
    await trader.placeBuy({ qty: '1', leverage: 10 });
    const [position] = await trader.listOpenPositions();
    await movePrice('200000');

    await trader.placeSell({ positionId: position.id, qty: '1' });

    const { rows } = await getServer().pool.query(
      'SELECT FROM ledger_entries WHERE account_id = $1',
      [SYSTEM_ACCOUNT_IDS.badDebt],
    );
    expect(await trader.getPosition(position)).toMatchObject({ status: 'closed' });
    expect(rows).toEqual([]);
  });

  test('opening, moving the spot price, closing and moving it back loses money', async () => {
    const { base, spotSymbol, createTrader } = await createFixture();
    const initialUsdt = '100000000';
    const trader = await createTrader(initialUsdt, { [base]: '1' });
    await trader.placeBuy({ qty: '1.9', leverage: 1 });
    const [position] = await trader.listOpenPositions();

    const purchase = await trader.placeBuy({ symbol: spotSymbol, qty: '300' });
    const closingOrder = await trader.placeSell({ positionId: position.id, qty: '1.9' });
    const sale = await trader.placeSell({ symbol: spotSymbol, qty: purchase.filledQty });

    const { available } = await trader.getBalance();
    const usdtBeforeFees = Decimal(available)
      .plus(position.fee)
      .plus(closingOrder.fee)
      .plus(sale.fee);
    expect(sale.status).toBe('filled');
    expect(usdtBeforeFees.minus(initialUsdt).toNumber()).toBeLessThan(0);
  });
});

describe('resting orders that the pool crosses', () => {
  test('a futures order fills at its own price in the command that moves the spot price', async () => {
    const { spotTrader, createTrader } = await createFixture();
    const trader = await createTrader('10000');
    const bid = await trader.placeBuy({ price: '63950', qty: '1', leverage: 20 });

    const sale = await spotTrader.placeSell({ qty: '50' });

    expect(await getOrder(trader, bid)).toMatchObject({
      status: 'filled',
      averagePrice: '63950',
      updatedAt: sale.createdAt,
    });
  });

  test('a spot order fills at its own price when a hedge moves the pool', async () => {
    const { symbol, spotTrader, createTrader } = await createFixture();
    const trader = await createTrader('100000');
    await executeCommand('setMaxPositionNotional', { symbol, maxPositionNotional: '1000000' });
    const ask = await spotTrader.placeSell({ price: '64010', qty: '1' });

    await trader.placeBuy({ qty: '10', leverage: 20 });

    expect(await getOrder(spotTrader, ask)).toMatchObject({
      status: 'filled',
      averagePrice: '64010',
    });
  });
});

test('a position and its opening orders are limited to half a pool level', async () => {
  const { createTrader } = await createFixture();
  const trader = await createTrader('100000');
  await trader.placeBuy({ qty: '1', leverage: 20 });
  const bid = { side: 'buy', price: '1000', leverage: 20 };
  await readBody(trader.sendOrder({ ...bid, qty: '0.95' }));

  await expectProblem(trader.sendOrder({ ...bid, qty: '0.01' }), 422, 'position_limit_exceeded');
});
