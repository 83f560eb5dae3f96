import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, TextTabs } from '../../components';
import { TransferList } from './TransferList';

const FILTERS = ['all', 'deposit', 'withdrawal'];

export function TransferHistoryScreen() {
  const { t } = useTranslation();
  const { params } = useRoute();
  const [filter, setFilter] = useState(params?.type ?? 'all');
  return (
    <Screen>
      <ScreenHeader title={t('transfers.history.title')} />
      <TextTabs
        options={FILTERS.map((value) => ({ value, label: t(`transfers.history.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <TransferList key={filter} type={filter === 'all' ? undefined : filter} />
    </Screen>
  );
}
