import { useTranslation } from 'react-i18next';
import { createPagedQueryHook } from '../../api';
import { PagedList, Screen, ScreenHeader } from '../../components';
import { ConversionRow } from './ConversionRow';
import { NoConversions } from './NoConversions';

const useConversionPages = createPagedQueryHook('listConversions');

const renderConversion = ({ item }) => <ConversionRow conversion={item} />;

export function ConversionHistoryScreen() {
  const { t } = useTranslation();
  const query = useConversionPages();
  return (
    <Screen>
      <ScreenHeader title={t('convert.history.title')} />
      <PagedList query={query} renderItem={renderConversion} emptyState={<NoConversions />} />
    </Screen>
  );
}
