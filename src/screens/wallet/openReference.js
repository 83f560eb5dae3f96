import { ROUTES } from '../../navigation/routeNames';

const DETAIL_ROUTES_BY_TYPE = {
  order: { name: ROUTES.orderDetail, idParam: 'orderId' },
  position: { name: ROUTES.positionDetail, idParam: 'positionId' },
  transfer: { name: ROUTES.transferDetail, idParam: 'transferId' },
  conversion: { name: ROUTES.conversionDetail, idParam: 'quoteId' },
};

/** Opens the detail screen of an order, position, transfer or conversion. */
export function openReference(navigation, { type, id }) {
  const { name, idParam } = DETAIL_ROUTES_BY_TYPE[type];
  navigation.navigate(name, { [idParam]: id });
}
