import { Decimal } from '@daric/trading-rules/decimal';
import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useGetPositionQuery } from '../../api';
import { Callout, Card, DetailRow } from '../../components';
import { AmountHeading } from '../../components/AmountHeading';
import { CoinIcon } from '../../components/CoinIcon';
import { isPositive } from '../../components/order-form/orderInput';
import { PriceRow } from '../../components/order-form/OrderRows';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { useOrderPages } from '../../hooks/useTradingQueries';
import { getSignColor } from '../../utils/numberFormatters';
import { PositionBadge } from '../futures/PositionBadge';
import { OrderHistoryRow } from './OrderHistoryRow';
import { calculateNetPnl } from './PositionHistoryRow';
import { RecordDetail, TradingHelpRow } from './RecordDetail';

function ForcedCloseCallouts({ position }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatBaseAmount, formatPriceWithUnit } = useMarketFormatters(position.symbol);
  return (
    <>
      {position.status === 'liquidated' && (
        <Callout
          tone="sell"
          icon={TriangleAlert}
          message={t('orders.position.liquidationCause', {
            markPrice: formatPriceWithUnit(position.liquidationMarkPrice),
            liqPrice: formatPriceWithUnit(position.liqPrice),
            time: formatDateTime(position.closedAt, { hasSeconds: true }),
          })}
        />
      )}
      {isPositive(position.deleveragedQty) && (
        <Callout
          message={t('orders.position.deleveraged', {
            amount: formatBaseAmount(position.deleveragedQty),
          })}
        />
      )}
    </>
  );
}

function PositionTermsCard({ position }) {
  const { t } = useTranslation();
  const { symbol } = position;
  const { formatDateTime } = useFormatters();
  const { formatBaseAmount, formatQuoteAmount } = useMarketFormatters(symbol);
  return (
    <Card isOutlined>
      <DetailRow label={symbol} value={<PositionBadge position={position} />} />
      <PriceRow label={t('futures.entryPrice')} symbol={symbol} price={position.entryPrice} />
      <PriceRow label={t('orders.position.exitPrice')} symbol={symbol} price={position.exitPrice} />
      {isPositive(position.closedQty) && (
        <DetailRow
          label={t('orders.position.closedQty')}
          value={formatBaseAmount(position.closedQty)}
        />
      )}
      {position.status === 'open' && (
        <>
          <DetailRow label={t('orders.position.openQty')} value={formatBaseAmount(position.qty)} />
          <DetailRow label={t('futures.margin.title')} value={formatQuoteAmount(position.margin)} />
          <PriceRow
            label={t('futures.liqPrice')}
            symbol={symbol}
            price={position.liqPrice}
            valueColor="accentText"
          />
          <PriceRow label={t('futures.exit.name.tp')} symbol={symbol} price={position.tp} />
          <PriceRow label={t('futures.exit.name.sl')} symbol={symbol} price={position.sl} />
          <PriceRow
            label={t('orders.origin.trailing_stop')}
            symbol={symbol}
            price={position.trailingStopPrice}
          />
        </>
      )}
      <DetailRow
        label={t('orders.position.openedAt')}
        value={formatDateTime(position.createdAt, { hasSeconds: true })}
      />
      {position.closedAt && (
        <DetailRow
          label={t(`orders.position.closeReason.${position.closeReason}`)}
          value={formatDateTime(position.closedAt, { hasSeconds: true })}
        />
      )}
    </Card>
  );
}

function PositionSummary({ position }) {
  const { t } = useTranslation();
  const { base, formatEstimate, formatQuoteAmount } = useMarketFormatters(position.symbol);
  const formatSignedAmount = (amount) => formatQuoteAmount(amount, { isSigned: true });
  const netPnl = calculateNetPnl(position);
  return (
    <>
      <AmountHeading
        icon={<CoinIcon asset={base} size={56} />}
        label={
          position.status === 'open'
            ? t('orders.position.netPnlSoFar')
            : t('orders.position.netPnl')
        }
        amount={formatEstimate(netPnl, { isSigned: true })}
        amountColor={getSignColor(netPnl)}
      />
      <ForcedCloseCallouts position={position} />
      <Card>
        <DetailRow
          label={t('orders.position.realisedPnl')}
          value={formatSignedAmount(position.realisedPnl)}
        />
        <DetailRow
          label={t('orders.position.fees')}
          value={formatSignedAmount(Decimal(position.fee).neg())}
        />
        <DetailRow
          label={t('orders.position.funding')}
          value={formatSignedAmount(position.funding)}
        />
      </Card>
      <PositionTermsCard position={position} />
      <TradingHelpRow label={t('orders.position.help')} />
    </>
  );
}

export function PositionDetailScreen() {
  const { t } = useTranslation();
  const { positionId } = useRoute().params;
  return (
    <RecordDetail
      title={t('orders.position.title')}
      query={useGetPositionQuery({ id: positionId })}
      renderSummary={(position) => <PositionSummary position={position} />}
      listTitle={t('orders.position.closingOrders')}
      listQuery={useOrderPages({ positionId })}
      renderItem={({ item }) => <OrderHistoryRow order={item} />}
    />
  );
}
