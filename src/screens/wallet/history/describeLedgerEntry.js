import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Percent from 'lucide-react-native/icons/percent';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

export const ICONS_BY_TYPE = {
  deposit: ArrowDownToLine,
  withdrawal: ArrowUpFromLine,
  withdrawal_fee: Percent,
  trade: ArrowLeftRight,
  trade_fee: Percent,
  conversion: ArrowDownUp,
  futures_fee: Percent,
  realised_pnl: ChartCandlestick,
  funding: Clock,
  liquidation: TriangleAlert,
  forfeit: CircleMinus,
};

function getTitle(t, { type, reference }, direction) {
  if (type === 'trade' && reference) {
    const [base] = reference.symbol.split('-');
    return t(`wallet.history.trade.${reference.side}`, { asset: base });
  }
  if (type === 'conversion' && reference) {
    return t('convert.pair', { fromAsset: reference.fromAsset, toAsset: reference.toAsset });
  }
  if (type === 'funding') {
    return t(`wallet.history.funding.${direction}`);
  }
  if (type === 'realised_pnl') {
    return t(`wallet.history.realisedPnl.${direction}`);
  }
  return t(`wallet.history.types.${type}`);
}

/** Returns the title, icon and colors that present a ledger entry to its owner. */
export function describeLedgerEntry(t, entry) {
  const isCredit = !entry.amount.startsWith('-');
  return {
    title: getTitle(t, entry, isCredit ? 'credit' : 'debit'),
    icon: ICONS_BY_TYPE[entry.type],
    tone: isCredit ? 'buy' : 'neutral',
    amountColor: isCredit ? 'buy' : 'text',
  };
}
