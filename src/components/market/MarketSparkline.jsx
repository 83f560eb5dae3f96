import { useSelector } from 'react-redux';
import { selectSparkline } from '../../store/marketDataSlice';
import { Sparkline } from '../charts/Sparkline';

const NO_PRICES = [];

/** The 24 h price trend of a market, in the color of `changePct`. */
export function MarketSparkline({ symbol, changePct, ...sparklineProps }) {
  const prices = useSelector((state) => selectSparkline(state, symbol)) ?? NO_PRICES;
  const color = Number(changePct) < 0 ? 'chartDown' : 'chartUp';
  return <Sparkline values={prices} color={color} {...sparklineProps} />;
}
