import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorMessage, useCancelOrderMutation } from '../../api';
import { Button } from '../../components';
import { useMarket } from '../../hooks/useCatalog';
import { useMoneyActionGate } from '../../hooks/useMoneyActionGate';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/connectionSlice';

/** The Edit and Cancel buttons of an open order. */
export function OrderActions({ order, onEdit, ...buttonProps }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const { guardAction } = useMoneyActionGate();
  const isOffline = useSelector(selectIsOffline);
  const market = useMarket(order.symbol);
  const [cancelOrder, { isLoading, isSuccess }] = useCancelOrderMutation();

  async function handleCancel() {
    const { error } = await cancelOrder({ id: order.id });
    toast.showMessage(error ? getErrorMessage(t, error) : t('orders.cancelled'));
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('orders.edit.open')}
        isDisabled={isOffline || market?.status !== 'open'}
        onPress={guardAction(() => onEdit(order))}
        {...buttonProps}
      />
      <Button
        variant="secondary"
        label={t('orders.cancel')}
        isDisabled={isOffline}
        isBusy={isLoading || isSuccess}
        onPress={handleCancel}
        {...buttonProps}
      />
    </>
  );
}
