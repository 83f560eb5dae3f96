import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

const TONES_BY_STATUS = { open: 'buy', awaiting_user: 'accent', resolved: 'neutral' };

export function RequestStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`support.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
