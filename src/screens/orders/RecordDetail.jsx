import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  ListRow,
  ListSkeleton,
  PagedList,
  QueryContent,
  Screen,
  ScreenHeader,
} from '../../components';
import { ReceiptSkeleton } from '../../components/AmountHeading';
import { ROUTES } from '../../navigation/routeNames';
import { GUTTER } from '../../theme';

export function TradingHelpRow({ label, reference }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Headset}
      label={label}
      onPress={() =>
        navigation.navigate(ROUTES.newSupportRequest, { category: 'trading', reference })
      }
    />
  );
}

/** The screen of one order or position: `renderSummary(record)` above the paged `listQuery`. */
export function RecordDetail({ title, query, renderSummary, listTitle, listQuery, renderItem }) {
  const refetchAll = () => Promise.all([query.refetch(), listQuery.refetch()]);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryContent query={query} skeleton={<ReceiptSkeleton />}>
        {(record) => (
          <PagedList
            query={{ ...listQuery, refetch: refetchAll }}
            renderItem={renderItem}
            skeleton={<ListSkeleton rowCount={1} hasIcons={false} />}
            emptyState={null}
            ListHeaderComponent={
              <View style={styles.summary}>
                {renderSummary(record)}
                {listQuery.items?.length > 0 && (
                  <AppText role="heading" variant="label">
                    {listTitle}
                  </AppText>
                )}
              </View>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingHorizontal: GUTTER },
});
