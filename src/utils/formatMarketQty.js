import { Decimal } from '@daric/trading-rules/decimal';

const MIN_COMPACT_QTY = 100_000;

/** Formats the quantity of a book level or a public trade to fit a narrow column. */
export function formatMarketQty({ formatCompact, formatNumber }, qty, { qtyDisplayPrecision }) {
  const minDisplayedQty = Decimal(`1e-${qtyDisplayPrecision}`);
  if (minDisplayedQty.gt(qty)) {
    return `<${formatNumber(minDisplayedQty)}`;
  }
  return Decimal(qty).gte(MIN_COMPACT_QTY)
    ? formatCompact(qty)
    : formatNumber(qty, { decimals: qtyDisplayPrecision });
}
