import { getPurgeTime } from '@daric/trading-rules/deletion';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage, useCancelDeletionMutation } from '../../api';
import { Button, EmptyState, ErrorText, OnlineButton, Screen, ScrollBody } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../services/ServicesContext';
import { signOut, storeAccount } from '../../store/sessionActions';

export function DeletionPendingScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { toast } = useServices();
  const dispatch = useDispatch();
  const { account } = useAccount();
  // Kept in state, because the screen stays visible during its exit transition.
  const [purgeAt] = useState(() => getPurgeTime(account.deletionRequestedAt));
  const [cancelDeletion, { isLoading, error }] = useCancelDeletionMutation();

  async function handleCancel() {
    const { data } = await cancelDeletion();
    if (data) {
      toast.showMessage(t('auth.deletionPending.cancelled'));
      dispatch(storeAccount(data));
    }
  }

  return (
    <Screen>
      <ScrollBody
        footer={
          <>
            <ErrorText message={error && getErrorMessage(t, error)} align="center" />
            <OnlineButton
              label={t('auth.deletionPending.cancel')}
              isBusy={isLoading}
              onPress={handleCancel}
            />
            <Button
              variant="secondary"
              label={t('auth.signOut.action')}
              onPress={() => dispatch(signOut())}
            />
          </>
        }
      >
        <EmptyState
          icon={CalendarClock}
          tone="sell"
          title={t('auth.deletionPending.title')}
          description={t('auth.deletionPending.description', { date: formatDate(purgeAt) })}
        />
      </ScrollBody>
    </Screen>
  );
}
