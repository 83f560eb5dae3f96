import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useListConversionsQuery } from '../../api';
import { AppText, ListSkeleton, QueryContent, TextButton } from '../../components';
import { ROUTES } from '../../navigation/routeNames';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { GUTTER } from '../../theme';
import { ConversionRow } from './ConversionRow';
import { NoConversions } from './NoConversions';

const ROW_COUNT = 3;

function renderConversions({ items }) {
  return items.length === 0 ? (
    <NoConversions />
  ) : (
    items.map((conversion) => <ConversionRow key={conversion.id} conversion={conversion} />)
  );
}

/** The trader's latest conversions. Renders nothing for a visitor. */
export const RecentConversions = memo(function RecentConversions({ isHiddenWhenEmpty }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const query = useListConversionsQuery({ limit: ROW_COUNT }, { skip: !isSignedIn });
  const hasConversions = query.currentData?.items.length > 0;
  if (!isSignedIn || (isHiddenWhenEmpty && !hasConversions)) {
    return null;
  }
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {t('convert.recent')}
        </AppText>
        {hasConversions && (
          <TextButton
            label={t('convert.seeAll')}
            onPress={() => navigation.navigate(ROUTES.conversionHistory)}
          />
        )}
      </View>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />} isCompact>
        {renderConversions}
      </QueryContent>
    </View>
  );
});

const styles = StyleSheet.create({
  // Rows and skeletons have their own gutter.
  section: { marginHorizontal: -GUTTER },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 6,
    paddingHorizontal: GUTTER,
  },
});
