import { calculateWithdrawalTotal } from '@daric/trading-rules/withdrawals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useCancelWithdrawalMutation } from '../../../api';
import { ConfirmSheet, OnlineButton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';

export function CancelWithdrawalButton({ withdrawal }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const { formatAmount } = useFormatters();
  const [cancelWithdrawal, { isLoading }] = useCancelWithdrawalMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The result is a toast, because this component unmounts once the withdrawal is sent or cancelled.
  async function handleConfirm() {
    const { error } = await cancelWithdrawal({ id: withdrawal.id });
    setIsSheetOpen(false);
    toast.showMessage(error ? getErrorMessage(t, error) : t('transfers.cancel.done'));
  }

  return (
    <>
      <OnlineButton
        label={t('transfers.cancel.action')}
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('transfers.cancel.title')}
        description={t('transfers.cancel.description', {
          total: formatAmount(calculateWithdrawalTotal(withdrawal), withdrawal.asset),
        })}
        confirmLabel={t('transfers.cancel.confirm')}
        cancelLabel={t('transfers.cancel.keep')}
        isDestructive
        isBusy={isLoading}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
