import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function NoConversions() {
  const { t } = useTranslation();
  return <EmptyState icon={ArrowDownUp} title={t('convert.history.empty')} isCompact />;
}
