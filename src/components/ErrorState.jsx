import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '../api';
import { EmptyState } from './EmptyState';

/** Shows the cause of a failed query, with Retry. */
export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'sell'}
      title={t('errorState.title')}
      description={isOffline ? t('connection.offlineHint') : getErrorMessage(t, error)}
      actionLabel={t('common.retry')}
      onAction={() => onRetry()}
      isCompact={isCompact}
    />
  );
}
