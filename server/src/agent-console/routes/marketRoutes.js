import { countDecimalPlaces, Decimal } from '@daric/trading-rules/decimal';
import express from 'express';
import { listAllMarkets } from '../../markets/marketRepository.js';
import { throwNotFound } from '../http/errors.js';
import { createFormHandler } from '../http/forms.js';
import { parseAmount, parseUuid, readText } from '../http/inputs.js';

const GRID_SPACING_PCT_PRECISION = 4;

const toSearchKey = (text) => text.toLowerCase().replaceAll(/[\s/-]/g, '');

/** The form sends a price and a spacing only for a pool's first funding. */
function parsePoolFunding(body, market) {
  const baseAmount = parseAmount(body, 'baseAmount', { precision: market.basePrecision });
  if (body.initialPrice === undefined) {
    return { baseAmount };
  }
  const initialPrice = parseAmount(body, 'initialPrice', {
    precision: countDecimalPlaces(market.tickSize),
  });
  const spacingPct = parseAmount(body, 'gridSpacingPct', { precision: GRID_SPACING_PCT_PRECISION });
  return { baseAmount, initialPrice, gridSpacing: Decimal(spacingPct).div(100).toString() };
}

/** An empty field restores the engine's default. */
const parsePositionLimit = (body, market) => ({
  maxPositionNotional: readText(body, 'maxPositionNotional')
    ? parseAmount(body, 'maxPositionNotional', { precision: market.quotePrecision })
    : null,
});

export function createMarketRouter({ pool: db, services, actions, renderPage }) {
  const getMarket = async (symbol) =>
    (await listAllMarkets(db)).find((market) => market.symbol === symbol) ?? throwNotFound();

  /** Adds `spotSymbol` and `pool`. A futures market draws its liquidity from its spot market's pool. */
  async function addPools(markets) {
    const pools = await services.engine.execute('listPools', {});
    const poolsBySymbol = new Map(pools.map((pool) => [pool.symbol, pool]));
    return markets.map((market) => {
      const spotSymbol = `${market.base}-${market.quote}`;
      return { ...market, spotSymbol, pool: poolsBySymbol.get(spotSymbol) };
    });
  }

  async function showMarkets({ query }, response) {
    const kind = query.kind === 'futures' ? 'futures' : 'spot';
    const searchText = readText(query, 'query');
    const markets = (await listAllMarkets(db)).filter(
      (market) =>
        market.kind === kind &&
        [market.symbol, market.baseName].some((text) =>
          toSearchKey(text).includes(toSearchKey(searchText)),
        ),
    );
    await renderPage(response, 'markets', {
      title: 'Markets',
      kind,
      query: searchText,
      markets: await addPools(markets),
    });
  }

  async function showMarket({ params }, response) {
    const [market] = await addPools([await getMarket(params.symbol)]);
    await renderPage(response, 'market', { title: market.symbol, market });
  }

  /** `parseFields(body, market)` returns the payload of `runAction`, less the symbol. */
  const createMarketFormHandler = (runAction, noticeKey, parseFields) =>
    createFormHandler(showMarket, async ({ staff, params, body }) => {
      const market = await getMarket(params.symbol);
      const { isDuplicate } = await runAction(staff, {
        symbol: market.symbol,
        submissionId: parseUuid(body.submissionId),
        ...parseFields(body, market),
      });
      return { location: `/console/markets/${market.symbol}`, noticeKey, isDuplicate };
    });

  return express
    .Router()
    .get('/', showMarkets)
    .get('/:symbol', showMarket)
    .post(
      '/:symbol/open',
      createMarketFormHandler(actions.setMarketStatus, 'market_opened', () => ({ status: 'open' })),
    )
    .post(
      '/:symbol/halt',
      createMarketFormHandler(actions.setMarketStatus, 'market_halted', () => ({
        status: 'halted',
      })),
    )
    .post(
      '/:symbol/pool',
      createMarketFormHandler(actions.fundPool, 'pool_funded', parsePoolFunding),
    )
    .post(
      '/:symbol/position-limit',
      createMarketFormHandler(actions.setPositionLimit, 'position_limit_set', parsePositionLimit),
    );
}
