import { Decimal, roundHalfUp } from '@daric/trading-rules/decimal';
import { QUOTE_ASSET } from '@daric/trading-rules/notional';
import { formatPairName } from './formatPairName';
import { allowUnknownValue } from './numberFormatters';

const QUOTE_SUFFIX_PATTERN = new RegExp(`-?${QUOTE_ASSET}$`);

/** Keeps four decimals under 0.1, so that a small fee does not read as zero. */
const roundEstimate = (value) => roundHalfUp(value, Decimal(value).abs().lt('0.1') ? 4 : 2);

/** Creates formatters for one market. `market` is undefined for a symbol that is no longer listed. */
export function createMarketFormatters({ formatters, symbol, market }) {
  const { formatAmount, formatNumber, formatPrice, formatQty } = formatters;
  const base = symbol.replace(QUOTE_SUFFIX_PATTERN, '');
  const formatMarketPrice = (price) => (market ? formatPrice(price, market) : formatNumber(price));

  return {
    base,
    quote: QUOTE_ASSET,
    pairName: formatPairName(symbol),
    formatPrice: formatMarketPrice,
    formatPriceWithUnit: allowUnknownValue((price) => `${formatMarketPrice(price)} ${QUOTE_ASSET}`),
    formatBaseAmount: (qty) => formatAmount(qty, base),
    formatQuoteAmount: (amount, options) => formatAmount(amount, QUOTE_ASSET, options),
    formatOrderSize: ({ qty, quoteQty }) =>
      quoteQty ? formatAmount(quoteQty, QUOTE_ASSET) : formatAmount(qty, base),
    formatEstimate: allowUnknownValue((amount, options) =>
      formatAmount(roundEstimate(amount), QUOTE_ASSET, options),
    ),
    formatPnl: allowUnknownValue((pnl) =>
      formatQty(roundEstimate(pnl), QUOTE_ASSET, { isSigned: true }),
    ),
    /** `fraction` 0.001 gives "0.10%". */
    formatRate: allowUnknownValue((fraction, options) =>
      formatters.formatPercent(Decimal(fraction).times(100), { isSigned: false, ...options }),
    ),
  };
}
