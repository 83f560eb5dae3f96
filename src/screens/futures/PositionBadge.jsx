import { getOpeningSide } from '@daric/trading-rules/positions';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components';

export function PositionBadge({ position: { side, leverage } }) {
  const { t } = useTranslation();
  return <Badge tone={getOpeningSide(side)} label={t(`futures.badge.${side}`, { leverage })} />;
}
