import { useNavigation, useRoute } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetOrderQuery } from '../../api';
import { AppText, Callout, Card, CopyButton, DetailRow, ListRow } from '../../components';
import { AmountHeading } from '../../components/AmountHeading';
import { CoinIcon } from '../../components/CoinIcon';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { OrderFillRows, OrderTermRows, PriceRow } from '../../components/order-form/OrderRows';
import { useFormatters } from '../../hooks/useFormatters';
import { useMarketFormatters } from '../../hooks/useMarketFormatters';
import { useFillPages } from '../../hooks/useTradingQueries';
import { ROUTES } from '../../navigation/routeNames';
import { isOrderOpen } from '../../utils/orderClassification';
import { EditOrderSheet } from './EditOrderSheet';
import { FillDetailRow } from './FillRow';
import { OrderActions } from './OrderActions';
import { OrderStatusText } from './OrderHistoryRow';
import { RecordDetail, TradingHelpRow } from './RecordDetail';

function OrderTermsCard({ order }) {
  const { t } = useTranslation();
  const { symbol } = order;
  return (
    <Card>
      <DetailRow
        label={t('orders.field.status')}
        value={<OrderStatusText order={order} variant="body" />}
      />
      <DetailRow label={t('orders.field.type')} value={<OrderBadge order={order} />} />
      {order.leverage !== null && (
        <DetailRow label={t('futures.leverage.title')} value={`${order.leverage}x`} />
      )}
      <OrderTermRows terms={order} />
      <PriceRow
        label={t('orders.field.protectionPrice')}
        symbol={symbol}
        price={order.protectionPrice}
      />
      <PriceRow label={t('futures.exit.name.tp')} symbol={symbol} price={order.tp} />
      <PriceRow label={t('futures.exit.name.sl')} symbol={symbol} price={order.sl} />
      <OrderFillRows order={order} />
    </Card>
  );
}

function OrderReferenceCard({ order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const formatExactTime = (time) => formatDateTime(time, { hasSeconds: true });
  return (
    <Card isOutlined>
      <DetailRow label={t('orders.field.placedAt')} value={formatExactTime(order.createdAt)} />
      {order.triggeredAt && (
        <DetailRow
          label={t('orders.field.triggeredAt')}
          value={formatExactTime(order.triggeredAt)}
        />
      )}
      {!isOrderOpen(order) && (
        <DetailRow label={t('orders.field.endedAt')} value={formatExactTime(order.updatedAt)} />
      )}
      <DetailRow
        label={t('orders.field.id')}
        value={
          <View style={styles.reference}>
            <AppText weight="medium" isNumeric>
              {order.id}
            </AppText>
            <CopyButton text={order.id} label={t('orders.field.id')} style={styles.copyButton} />
          </View>
        }
      />
    </Card>
  );
}

function OrderSummary({ order, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { base, pairName, formatOrderSize } = useMarketFormatters(order.symbol);
  return (
    <>
      <AmountHeading
        icon={<CoinIcon asset={base} size={56} />}
        label={pairName}
        amount={formatOrderSize(order)}
      />
      {order.cancelReason && <Callout message={t(`orders.cancelReason.${order.cancelReason}`)} />}
      <OrderTermsCard order={order} />
      {isOrderOpen(order) && (
        <View style={styles.actions}>
          <OrderActions order={order} size="medium" style={styles.action} onEdit={onEdit} />
        </View>
      )}
      <OrderReferenceCard order={order} />
      <View>
        {order.positionId && (
          <ListRow
            icon={ChartCandlestick}
            label={t('orders.detail.viewPosition')}
            onPress={() =>
              navigation.navigate(
                ROUTES.positionDetail,
                { positionId: order.positionId },
                { pop: true },
              )
            }
          />
        )}
        <TradingHelpRow
          label={t('orders.detail.help')}
          reference={{ type: 'order', id: order.id }}
        />
      </View>
    </>
  );
}

export function OrderDetailScreen() {
  const { t } = useTranslation();
  const { orderId } = useRoute().params;
  const [editedOrder, setEditedOrder] = useState(null);
  return (
    <>
      <RecordDetail
        title={t('orders.detail.title')}
        query={useGetOrderQuery({ id: orderId })}
        renderSummary={(order) => <OrderSummary order={order} onEdit={setEditedOrder} />}
        listTitle={t('orders.section.fills')}
        listQuery={useFillPages({ orderId })}
        renderItem={({ item }) => <FillDetailRow fill={item} />}
      />
      {editedOrder && <EditOrderSheet order={editedOrder} onClose={() => setEditedOrder(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  reference: { flexDirection: 'row', alignItems: 'center' },
  copyButton: { marginVertical: -12, marginRight: -12 },
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});
