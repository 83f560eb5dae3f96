import { useTranslation } from 'react-i18next';
import { getOrderAction, getOrderType } from '../../utils/orderClassification';
import { Badge } from '../Badge';

/** Names the type and direction of an Order, or of a request with its market's `kind`. */
export function OrderBadge({ order }) {
  const { t } = useTranslation();
  const { origin = 'trader' } = order;
  const typeName =
    origin === 'trader' ? t(`orders.type.${getOrderType(order)}`) : t(`orders.origin.${origin}`);
  return (
    <Badge
      tone={order.side}
      label={`${typeName} · ${t(`orders.action.${getOrderAction(order)}`)}`}
    />
  );
}
