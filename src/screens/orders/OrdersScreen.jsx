import { useNavigation, useRoute } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ChipGroup, IconButton, Screen, TabHeader, TextTabs } from '../../components';
import { VisitorState } from '../../components/VisitorState';
import { useOpenOrders } from '../../hooks/useTradingQueries';
import { ROUTES } from '../../navigation/routeNames';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { GUTTER } from '../../theme';
import { appendItemCount } from './appendItemCount';
import { CancelAllButton } from './CancelAllButton';
import { FillList, OpenOrderList, OrderHistoryList, PositionHistoryList } from './OrderLists';

const KIND_FILTERS = ['all', 'spot', 'futures'];
const LISTS_BY_SECTION = {
  open: OpenOrderList,
  history: OrderHistoryList,
  fills: FillList,
  positions: PositionHistoryList,
};

function OrderSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = useRoute().params?.section ?? 'open';
  const [kindFilter, setKindFilter] = useState('all');
  const kind = kindFilter === 'all' ? undefined : kindFilter;
  const allOpenOrdersQuery = useOpenOrders();
  const hasOpenOrders = useOpenOrders(kind).items?.length > 0;
  const SectionList = LISTS_BY_SECTION[section];

  return (
    <>
      <TextTabs
        options={[
          { value: 'open', label: appendItemCount(t('orders.section.open'), allOpenOrdersQuery) },
          { value: 'history', label: t('orders.section.history') },
          { value: 'fills', label: t('orders.section.fills') },
          { value: 'positions', label: t('orders.section.positions') },
        ]}
        value={section}
        onChange={(nextSection) => navigation.setParams({ section: nextSection })}
      />
      {section !== 'positions' && (
        <View style={styles.filters}>
          <ChipGroup
            label={t('orders.filterLabel')}
            options={KIND_FILTERS.map((value) => ({ value, label: t(`orders.filter.${value}`) }))}
            value={kindFilter}
            onChange={setKindFilter}
          />
          {section === 'open' && hasOpenOrders && <CancelAllButton kind={kind} />}
        </View>
      )}
      <SectionList key={kindFilter} kind={kind} />
    </>
  );
}

export function OrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  return (
    <Screen isTab>
      <TabHeader
        title={t('orders.title')}
        action={
          isSignedIn && (
            <IconButton
              icon={Download}
              label={t('orders.statement')}
              onPress={() => navigation.navigate(ROUTES.statement)}
            />
          )
        }
      />
      {isSignedIn ? (
        <OrderSections />
      ) : (
        <VisitorState
          icon={ReceiptText}
          title={t('orders.visitor.title')}
          description={t('orders.visitor.description')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 2,
  },
});
