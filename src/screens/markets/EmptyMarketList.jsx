import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

/** Names the control that emptied the list, and offers the next action. `list` comes from `useMarketList`. */
export function EmptyMarketList({ list }) {
  const { t } = useTranslation();
  const isSearching = list.searchText !== '';

  if (list.filter !== 'all') {
    return (
      <EmptyState
        icon={ChartNoAxesColumn}
        tone="neutral"
        title={isSearching ? t('markets.empty.search') : t(`markets.empty.filter.${list.filter}`)}
        actionLabel={t('markets.empty.showAll')}
        onAction={() => list.changeFilter('all')}
      />
    );
  }
  if (list.section === 'favourites') {
    return (
      <EmptyState
        icon={Star}
        title={t(isSearching ? 'markets.empty.search' : 'markets.empty.favourites')}
        description={t('markets.empty.favouritesHint')}
        actionLabel={t('markets.empty.browse')}
        onAction={() => list.setSection('spot')}
      />
    );
  }
  return isSearching ? (
    <EmptyState
      icon={Search}
      tone="neutral"
      title={t('markets.empty.search')}
      description={t('markets.empty.searchHint')}
      isCompact
    />
  ) : (
    <EmptyState
      icon={ChartNoAxesColumn}
      tone="neutral"
      title={t('markets.empty.catalog')}
      description={t('markets.empty.catalogHint')}
    />
  );
}
