import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getErrorMessage, useCancelAllOrdersMutation } from '../../api';
import { ConfirmSheet, TextButton } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/connectionSlice';

function CancelAllSheet({ kind, onClose }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const [cancelAllOrders, { error, isLoading }] = useCancelAllOrdersMutation();

  async function handleConfirm() {
    const { data } = await cancelAllOrders({ kind });
    if (data) {
      onClose();
      toast.showMessage(t('orders.cancelAll.done', { total: data.cancelledCount }));
    }
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`orders.cancelAll.title.${kind ?? 'all'}`)}
      description={t('orders.cancelAll.description')}
      confirmLabel={t('orders.cancelAll.confirm')}
      cancelLabel={t('orders.cancelAll.keep')}
      isBusy={isLoading}
      error={error && getErrorMessage(t, error)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

/** Cancels the open orders of one market `kind`, or of both, after a confirmation. */
export function CancelAllButton({ kind }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TextButton
        label={t('orders.cancelAll.open')}
        isDisabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CancelAllSheet kind={kind} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
