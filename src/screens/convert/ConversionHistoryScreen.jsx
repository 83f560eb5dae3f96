import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { createPagedQueryHook } from '../../api';
import { EmptyState, PagedList, Screen, ScreenHeader } from '../../components';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';
import { ConversionRow } from './ConversionRow';

const useConversionPages = createPagedQueryHook('listConversions');

const renderConversion = ({ item }) => <ConversionRow conversion={item} />;

export function ConversionHistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversionPages();
  return (
    <Screen>
      <ScreenHeader title={t('convert.history.title')} />
      <PagedList
        query={query}
        renderItem={renderConversion}
        emptyState={
          <EmptyState
            icon={ArrowDownUp}
            title={t('convert.history.empty')}
            actionLabel={t('wallet.actions.convert')}
            onAction={() => navigateToTab(navigation, TABS.trade, { mode: 'convert' })}
          />
        }
      />
    </Screen>
  );
}
