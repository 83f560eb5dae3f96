import { Decimal } from '@daric/trading-rules/decimal';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Touchable } from '../../components';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { ROUTES } from '../../navigation/routeNames';
import { OrderActions } from './OrderActions';
import { getOrderProgress, OrderStats } from './OrderStats';
import { RecordHeading, useRecordStyles } from './RecordRow';

export const OpenOrderRow = memo(function OpenOrderRow({ order, onEdit }) {
  const { t } = useTranslation();
  const styles = useRecordStyles();
  const navigation = useNavigation();
  const { filledAmount, requestedAmount } = getOrderProgress(order);
  const openDetail = () => navigation.navigate(ROUTES.orderDetail, { orderId: order.id });
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Touchable style={styles.heading} hitSlop={4} onPress={openDetail}>
          <RecordHeading
            symbol={order.symbol}
            badge={<OrderBadge order={order} />}
            time={order.createdAt}
          />
        </Touchable>
        {/* The key resets the request state when the list recycles this row. */}
        <OrderActions key={order.id} order={order} size="small" onEdit={onEdit} />
      </View>
      <Touchable hitSlop={5} onPress={openDetail}>
        <OrderStats order={order} />
      </Touchable>
      <ProgressBar
        label={t('orders.field.filled')}
        color={order.side}
        fraction={Decimal(filledAmount).div(requestedAmount).toNumber()}
      />
    </View>
  );
});
