import { calculatePortfolioValue, calculateValueChange } from '@daric/trading-rules/valuation';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useSelector } from 'react-redux';
import { useGetPortfolioQuery } from '../../api';
import { selectTickersBySymbol } from '../../store/marketDataSlice';

const getLocalMidnight = () => new Date(new Date().setHours(0, 0, 0, 0)).toISOString();

function valuePortfolio(portfolio, tickersBySymbol) {
  const valuation = calculatePortfolioValue(portfolio, tickersBySymbol);
  const needsTickers = valuation.unpricedAssets.length > 0 || portfolio.positions.length > 0;
  if (needsTickers && isEmpty(tickersBySymbol)) {
    return undefined;
  }
  return {
    ...valuation,
    hasPositions: portfolio.positions.length > 0,
    change: calculateValueChange(valuation.totalValue, portfolio),
  };
}

/** `valuation` is live and includes today's change. It is undefined until holdings and tickers load. */
export function usePortfolioValue() {
  const query = useGetPortfolioQuery({ since: getLocalMidnight() });
  const portfolio = query.data;
  const valuation = useSelector(
    (state) => portfolio && valuePortfolio(portfolio, selectTickersBySymbol(state)),
    isEqual,
  );
  return { valuation, query };
}
