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

/** Returns the live valuation with today's change, or undefined until holdings and tickers load. */
export function usePortfolioValue() {
  const { data: portfolio } = useGetPortfolioQuery({ since: getLocalMidnight() });
  return useSelector(
    (state) => portfolio && valuePortfolio(portfolio, selectTickersBySymbol(state)),
    isEqual,
  );
}
