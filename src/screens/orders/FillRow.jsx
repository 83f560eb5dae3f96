import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, DetailRow } from '../../components';
import { StatRow } from '../../components/StatRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { getSignColor } from '../../utils/numberFormatters';
import { RecordRow, useRecordStyles } from './RecordRow';

const getRoleName = (t, fill) => (fill.isMaker ? t('orders.fill.maker') : t('orders.fill.taker'));

function FillStats({ fill }) {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const { base, quote, formatPrice, formatQuoteAmount } = useMarketFormatters(fill.symbol);
  return (
    <>
      <StatRow
        stats={[
          { label: t('trade.form.price', { asset: quote }), value: formatPrice(fill.price) },
          { label: t('trade.form.amount', { asset: base }), value: formatQty(fill.qty, base) },
          {
            label: t('orders.row.fee', { asset: fill.feeAsset }),
            value: formatQty(fill.fee, fill.feeAsset),
          },
        ]}
      />
      {fill.realisedPnl !== null && (
        <DetailRow
          variant="caption"
          label={t('orders.position.realisedPnl')}
          value={formatQuoteAmount(fill.realisedPnl, { isSigned: true })}
          valueColor={getSignColor(fill.realisedPnl)}
        />
      )}
    </>
  );
}

/** A fill in the list of all fills. It opens its order. */
export function FillRow({ fill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatEstimate } = useMarketFormatters(fill.symbol);
  return (
    <RecordRow
      symbol={fill.symbol}
      badge={
        <Badge
          tone={fill.side}
          label={`${getRoleName(t, fill)} · ${t(`orders.action.${fill.side}`)}`}
        />
      }
      time={fill.createdAt}
      accessory={
        <AppText variant="footnote" weight="semibold" isNumeric>
          {formatEstimate(fill.quoteQty)}
        </AppText>
      }
      onPress={() => navigation.navigate(ROUTES.orderDetail, { orderId: fill.orderId })}
    >
      <FillStats fill={fill} />
    </RecordRow>
  );
}

/** A fill on the detail screen of its order. */
export function FillDetailRow({ fill }) {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const { formatDateTime } = useFormatters();
  return (
    <View style={[styles.row, styles.separated]}>
      <DetailRow
        variant="caption"
        label={formatDateTime(fill.createdAt, { hasSeconds: true })}
        value={<Badge label={getRoleName(t, fill)} />}
      />
      <FillStats fill={fill} />
    </View>
  );
}
