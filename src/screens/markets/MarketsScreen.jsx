import { useTranslation } from 'react-i18next';
import { ListSkeleton, Screen, TabHeader } from '../../components';

export function MarketsScreen() {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Markets')} />
      <ListSkeleton />
    </Screen>
  );
}
