import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { OrderBadge } from '../../components/order-form/OrderBadge';
import { ROUTES } from '../../navigation/routeNames';
import { OrderStats } from './OrderStats';
import { RecordRow } from './RecordRow';

const COLORS_BY_STATUS = {
  pending: 'accentText',
  open: 'accentText',
  partially_filled: 'accentText',
  filled: 'buy',
  cancelled: 'textMuted',
  rejected: 'sell',
};

export function OrderStatusText({ order, variant = 'footnote' }) {
  const { t } = useTranslation();
  return (
    <AppText variant={variant} weight="semibold" color={COLORS_BY_STATUS[order.status]}>
      {t(`orders.status.${order.status}`)}
    </AppText>
  );
}

export function OrderHistoryRow({ order }) {
  const navigation = useNavigation();
  return (
    <RecordRow
      symbol={order.symbol}
      badge={<OrderBadge order={order} />}
      time={order.createdAt}
      accessory={<OrderStatusText order={order} />}
      onPress={() => navigation.navigate(ROUTES.orderDetail, { orderId: order.id })}
    >
      <OrderStats order={order} />
    </RecordRow>
  );
}
