import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, PagedList } from '../../components';
import {
  useFillPages,
  useOpenOrders,
  useOrderPages,
  usePositionPages,
} from '../../hooks/useTradingQueries';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';
import { EditOrderSheet } from './EditOrderSheet';
import { FillRow } from './FillRow';
import { OpenOrderRow } from './OpenOrderRow';
import { OrderHistoryRow } from './OrderHistoryRow';
import { PositionHistoryRow } from './PositionHistoryRow';

function RecordList({ section, kind, query, renderItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFutures = kind === 'futures';
  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      skeleton={<ListSkeleton hasIcons={false} />}
      emptyState={
        <EmptyState
          icon={isFutures ? ChartCandlestick : ReceiptText}
          title={t(`orders.emptyTitle.${section}`)}
          description={t(`orders.emptyDescription.${section}`)}
          actionLabel={isFutures ? t('orders.tradeFutures') : t('orders.startTrading')}
          onAction={() => navigateToTab(navigation, isFutures ? TABS.futures : TABS.trade)}
        />
      }
    />
  );
}

export function OpenOrderList({ kind }) {
  const [editedOrder, setEditedOrder] = useState(null);
  return (
    <>
      <RecordList
        section="open"
        kind={kind}
        query={useOpenOrders(kind)}
        renderItem={({ item }) => <OpenOrderRow order={item} onEdit={setEditedOrder} />}
      />
      {editedOrder && <EditOrderSheet order={editedOrder} onClose={() => setEditedOrder(null)} />}
    </>
  );
}

export function OrderHistoryList({ kind }) {
  return (
    <RecordList
      section="history"
      kind={kind}
      query={useOrderPages({ status: 'closed', kind })}
      renderItem={({ item }) => <OrderHistoryRow order={item} />}
    />
  );
}

export function FillList({ kind }) {
  return (
    <RecordList
      section="fills"
      kind={kind}
      query={useFillPages({ kind })}
      renderItem={({ item }) => <FillRow fill={item} />}
    />
  );
}

export function PositionHistoryList() {
  return (
    <RecordList
      section="positions"
      kind="futures"
      query={usePositionPages({ status: 'closed' })}
      renderItem={({ item }) => <PositionHistoryRow position={item} />}
    />
  );
}
