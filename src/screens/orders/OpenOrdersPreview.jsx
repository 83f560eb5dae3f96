import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components';
import { useOpenOrders } from '../../hooks/useTradingQueries';
import { navigateToTab } from '../../navigation/navigateToTab';
import { TABS } from '../../navigation/routeNames';
import { GUTTER } from '../../theme';
import { ActivityContent } from './ActivityContent';
import { CancelAllButton } from './CancelAllButton';
import { EditOrderSheet } from './EditOrderSheet';
import { OpenOrderRow } from './OpenOrderRow';

const MAX_ROW_COUNT = 10;

/** The newest open orders of one market `kind`, below the order form. */
export function OpenOrdersPreview({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOpenOrders(kind);
  const [editedOrder, setEditedOrder] = useState(null);
  return (
    <>
      <ActivityContent
        query={query}
        icon={ReceiptText}
        emptyTitle={t('orders.noOpenOrders')}
        visitorTitle={t('orders.visitor.title')}
      >
        {(orders) => (
          <>
            {orders.slice(0, MAX_ROW_COUNT).map((order) => (
              <OpenOrderRow key={order.id} order={order} onEdit={setEditedOrder} />
            ))}
            {orders.length > 1 && (
              <View style={styles.links}>
                <TextButton
                  label={t('orders.seeAll')}
                  onPress={() => navigateToTab(navigation, TABS.orders, { section: 'open' })}
                />
                <CancelAllButton kind={kind} />
              </View>
            )}
          </>
        )}
      </ActivityContent>
      {editedOrder && <EditOrderSheet order={editedOrder} onClose={() => setEditedOrder(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'space-between', padding: GUTTER },
});
