import { Decimal } from '@daric/trading-rules/decimal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { getSignColor } from '../../utils/numberFormatters';
import { PositionBadge } from '../futures/PositionBadge';
import { RecordRow } from './RecordRow';

export const calculateNetPnl = ({ realisedPnl, fee, funding }) =>
  Decimal(realisedPnl).minus(fee).plus(funding);

export function PositionHistoryRow({ position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQty } = useFormatters();
  const { base, formatEstimate, formatPnl, formatPrice } = useMarketFormatters(position.symbol);
  const netPnl = calculateNetPnl(position);
  const isLiquidated = position.status === 'liquidated';
  return (
    <RecordRow
      symbol={position.symbol}
      badge={<PositionBadge position={position} />}
      time={position.closedAt}
      accessory={
        <View>
          <AppText variant="label" color={getSignColor(netPnl)} align="right" isNumeric>
            {formatEstimate(netPnl, { isSigned: true })}
          </AppText>
          <AppText variant="caption" color={isLiquidated ? 'sell' : 'textMuted'} align="right">
            {t(`orders.position.closeReason.${position.closeReason}`)}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate(ROUTES.positionDetail, { positionId: position.id })}
    >
      <StatRow
        stats={[
          {
            label: t('futures.position.size', { asset: base }),
            value: formatQty(position.closedQty, base),
          },
          { label: t('futures.entryPrice'), value: formatPrice(position.entryPrice) },
          isLiquidated
            ? { label: t('futures.markPrice'), value: formatPrice(position.liquidationMarkPrice) }
            : { label: t('orders.position.exitPrice'), value: formatPrice(position.exitPrice) },
        ]}
      />
      <StatRow
        stats={[
          { label: t('orders.position.realisedPnl'), value: formatPnl(position.realisedPnl) },
          { label: t('orders.position.fees'), value: formatPnl(Decimal(position.fee).neg()) },
          { label: t('orders.position.funding'), value: formatPnl(position.funding) },
        ]}
      />
    </RecordRow>
  );
}
