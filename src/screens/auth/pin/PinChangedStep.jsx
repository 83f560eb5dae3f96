import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollBody } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function PinChangedStep({ holdUntil, onDone }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <ScrollBody footer={<Button label={t('common.done')} onPress={onDone} />}>
      <EmptyState
        icon={ShieldCheck}
        tone="buy"
        title={t('auth.pinChanged.title')}
        description={t('auth.pinChanged.description', { time: formatDateTime(holdUntil) })}
      />
    </ScrollBody>
  );
}
