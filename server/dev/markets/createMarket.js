import { countDecimalPlaces, Decimal, roundDown } from '@daric/trading-rules/decimal';
import { runTransaction } from '../../src/db/queries.js';
import { ApiError } from '../../src/http/ApiError.js';
import { parsePositiveDecimal } from './parsePositiveDecimal.js';

const ASSET_PRECISION = 8;

function validateListing({ base, tickSize, stepSize, minNotional, maxLeverage }) {
  if (typeof base !== 'string' || !/^[A-Z0-9]{1,20}$/.test(base)) {
    throw new ApiError(
      400,
      'invalid_request',
      `base=${base} is not 1 to 20 uppercase letters or digits`,
    );
  }
  if (!Number.isInteger(maxLeverage) || maxLeverage < 1 || maxLeverage > 200) {
    throw new ApiError(
      400,
      'invalid_request',
      `maxLeverage=${maxLeverage} is not an integer from 1 to 200`,
    );
  }
  if (!/^\d+(\.\d+)?$/.test(minNotional)) {
    throw new ApiError(
      400,
      'invalid_request',
      `minNotional=${minNotional} is not a non-negative decimal`,
    );
  }
  parsePositiveDecimal('tickSize', tickSize);
  if (countDecimalPlaces(parsePositiveDecimal('stepSize', stepSize)) > ASSET_PRECISION) {
    throw new ApiError(
      400,
      'invalid_request',
      `stepSize=${stepSize} exceeds precision=${ASSET_PRECISION}`,
    );
  }
}

/** Lists a new asset with an open, empty spot market and futures market. */
export async function createMarket(
  { pool, services },
  { base, tickSize = '0.1', stepSize = '0.00001', minNotional = '5', maxLeverage = 200 },
) {
  validateListing({ base, tickSize, stepSize, minNotional, maxLeverage });
  const spotSymbol = `${base}-USDT`;
  const futuresSymbol = `${base}USDT`;
  const maintMarginRate = roundDown(Decimal('0.5').div(maxLeverage), 12).toString();

  await runTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      `INSERT INTO assets (symbol, name, precision, rank)
       SELECT $1, $1, $2, max(rank) + 1 FROM assets ON CONFLICT DO NOTHING`,
      [base, ASSET_PRECISION],
    );
    if (rowCount === 0) {
      throw new ApiError(409, 'asset_exists', `base=${base} is already listed`);
    }
    await client.query(
      `INSERT INTO markets (
         symbol, kind, base, quote, status, tick_size, step_size, min_notional,
         qty_display_precision, max_leverage, maint_margin_rate
       ) VALUES
         ($1, 'spot', $3, 'USDT', 'open', $4, $5, $6, $7, 1, 0),
         ($2, 'futures', $3, 'USDT', 'open', $4, $5, $6, $7, $8, $9)`,
      [
        spotSymbol,
        futuresSymbol,
        base,
        tickSize,
        stepSize,
        minNotional,
        countDecimalPlaces(stepSize),
        maxLeverage,
        maintMarginRate,
      ],
    );
  });
  await services.engine.execute('loadMarkets', {});
  await services.markets.publishMarketsChange();
  return { base, spotSymbol, futuresSymbol };
}
