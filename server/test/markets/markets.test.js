import { readFileSync } from 'node:fs';
import { countDecimalPlaces, Decimal } from '@daric/trading-rules/decimal';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MARKET_PROFILES } from '../../dev/markets/marketProfiles.js';
import { createAssetService } from '../../src/markets/assetService.js';
import { startTestServer } from '../support/startTestServer.js';

let server;
let assets;
let markets;

const listItems = async (path, api = server.api) => (await api.get(path).expect(200)).body.items;
const listSymbols = async (path, api) => (await listItems(path, api)).map(({ symbol }) => symbol);
const findBySymbol = (items, symbol) => items.find((item) => item.symbol === symbol);
const listMarketsOfKind = (kind) => markets.filter((market) => market.kind === kind);

beforeAll(async () => {
  server = await startTestServer();
  assets = await listItems('/assets');
  markets = await listItems('/markets');
});
afterAll(() => server.stop());

describe('catalog', () => {
  test('has over 8,000 ordered pairs of assets', () => {
    expect(assets.length * (assets.length - 1)).toBeGreaterThan(8000);
  });

  test('has a USDT spot market for each other asset', () => {
    const expectedSymbols = assets
      .filter(({ symbol }) => symbol !== 'USDT')
      .map(({ symbol }) => `${symbol}-USDT`);
    expect(listMarketsOfKind('spot').map(({ symbol }) => symbol)).toEqual(expectedSymbols);
  });

  test('has at least 85 perpetuals', () => {
    expect(listMarketsOfKind('futures').length).toBeGreaterThanOrEqual(85);
  });

  test('defines the BTC markets', () => {
    expect(findBySymbol(markets, 'BTC-USDT')).toMatchObject({
      tickSize: '0.1',
      stepSize: '0.00000001',
      minNotional: '5',
    });
    expect(findBySymbol(markets, 'BTCUSDT')).toMatchObject({
      tickSize: '0.1',
      stepSize: '0.001',
      maxLeverage: 200,
    });
  });

  test('sets each maintMarginRate to 1 / (2 × maxLeverage)', () => {
    const products = listMarketsOfKind('futures').map((market) =>
      Decimal(market.maintMarginRate).times(market.maxLeverage).toString(),
    );
    expect(new Set(products)).toEqual(new Set(['0.5']));
  });

  test('keeps each spot step worth at most 0.001 USDT', () => {
    const violations = listMarketsOfKind('spot').filter(({ base, stepSize }) =>
      Decimal(stepSize).times(MARKET_PROFILES.get(base).initialPrice).gt('0.001'),
    );
    expect(violations).toEqual([]);
  });

  test('keeps each step within the precision of its asset', () => {
    const violations = markets.filter(
      (market) => countDecimalPlaces(market.stepSize) > market.basePrecision,
    );
    expect(violations).toEqual([]);
  });

  test('lists exactly the assets for which the app has an icon', () => {
    const icons = JSON.parse(
      readFileSync(new URL('../../../src/assets/coinIcons.json', import.meta.url)),
    );
    expect(Object.keys(icons)).toEqual(assets.map(({ symbol }) => symbol));
  });
});

describe('networks', () => {
  async function listEnabledNetworks(chainGateways, flag) {
    const items = await createAssetService({ pool: server.pool, chainGateways }).listAssets();
    return items.flatMap(({ symbol, networks }) =>
      networks.filter((network) => network[flag]).map(({ code }) => `${symbol}:${code}`),
    );
  }

  test.each(['depositEnabled', 'withdrawEnabled'])(
    '%s requires a gateway that supports the asset',
    async (flag) => {
      const chainGateways = { ERC20: { supportsAsset: (asset) => asset === 'USDT' } };
      expect(await listEnabledNetworks(chainGateways, flag)).toEqual(['USDT:ERC20']);
    },
  );

  test('a trade-only asset has no network', () => {
    expect(findBySymbol(assets, 'ADA').networks).toEqual([]);
  });
});

describe('market status', () => {
  async function setMarketStatus(symbol, status) {
    const { engine } = server.services;
    await engine.execute('setMarketStatus', { symbol, status });
    onTestFinished(() => engine.execute('setMarketStatus', { symbol, status: 'open' }));
  }

  test('a halted market stays listed with its status', async () => {
    await setMarketStatus('DOT-USDT', 'halted');
    expect(findBySymbol(await listItems('/markets'), 'DOT-USDT').status).toBe('halted');
  });

  test('a hidden market is absent from the public endpoints', async () => {
    await setMarketStatus('ZEC-USDT', 'hidden');

    expect(await listSymbols('/markets')).not.toContain('ZEC-USDT');
    expect(await listSymbols('/tickers')).not.toContain('ZEC-USDT');
    for (const resource of ['book', 'trades', 'candles?interval=1m']) {
      await server.api.get(`/markets/ZEC-USDT/${resource}`).expect(404);
    }
  });
});

describe('favourites', () => {
  test('adding a market twice stores it once', async () => {
    const { api } = await server.createTestUser();
    await api.put('/favourites/BTCUSDT').expect(204);
    await api.put('/favourites/BTCUSDT').expect(204);

    expect(await listSymbols('/favourites', api)).toEqual(['BTCUSDT']);
  });

  test("removing a market leaves another trader's favourite", async () => {
    const [trader, otherTrader] = [await server.createTestUser(), await server.createTestUser()];
    await trader.api.put('/favourites/ETH-USDT').expect(204);
    await otherTrader.api.put('/favourites/ETH-USDT').expect(204);

    await trader.api.delete('/favourites/ETH-USDT').expect(204);

    expect(await listSymbols('/favourites', trader.api)).toEqual([]);
    expect(await listSymbols('/favourites', otherTrader.api)).toEqual(['ETH-USDT']);
  });

  test('adding an unknown market returns 404', async () => {
    const { api } = await server.createTestUser();
    const { body } = await api.put('/favourites/NONE-USDT').expect(404);
    expect(body.code).toBe('market_not_found');
  });
});

describe('dev routes', () => {
  const LISTING = { tickSize: '0.1', stepSize: '0.00001', minNotional: '5', maxLeverage: 200 };
  const postMarket = (body) => server.api.post('/dev/markets').send({ ...LISTING, ...body });
  const postPrice = (symbol, price) => server.api.post('/dev/prices').send({ symbol, price });
  const getTicker = async (symbol) => findBySymbol(await listItems('/tickers'), symbol);

  test('POST /dev/markets lists an empty spot book and an empty futures book', async () => {
    await postMarket({ base: 'EMPTY' }).expect(200);

    for (const symbol of ['EMPTY-USDT', 'EMPTYUSDT']) {
      const { body } = await server.api.get(`/markets/${symbol}/book`).expect(200);
      expect(body).toEqual({ bids: [], asks: [] });
    }
  });

  test('POST /dev/markets refuses a listed asset', async () => {
    const { body } = await postMarket({ base: 'BTC' }).expect(409);
    expect(body.code).toBe('asset_exists');
  });

  test('POST /dev/prices sets the last price and mark price of a market without a pool', async () => {
    await postMarket({ base: 'MOVED' }).expect(200);

    for (const price of ['64000', '60500', '70000.5']) {
      await postPrice('MOVED-USDT', price).expect(200);
      expect((await getTicker('MOVED-USDT')).lastPrice).toBe(price);
      expect((await getTicker('MOVEDUSDT')).markPrice).toBe(price);
    }
  });

  test.each(['58000', '66000'])(
    'POST /dev/prices moves a pool to within one grid step of %s',
    async (price) => {
      await server.services.devMarkets.fundPools(['BTC']);

      await postPrice('BTC-USDT', price).expect(200);

      const { markPrice } = await getTicker('BTCUSDT');
      expect(Math.abs(markPrice / price - 1)).toBeLessThan(0.000201);
    },
  );

  test.each([
    ['BTCUSDT', '64000'],
    ['BTC-USDT', '0'],
    ['BTC-USDT', 'high'],
  ])('POST /dev/prices refuses symbol=%s with price=%s', async (symbol, price) => {
    const { body } = await postPrice(symbol, price).expect(400);
    expect(body.code).toBe('invalid_request');
  });
});
