import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useListConversionsQuery } from '../../api';
import { AppText, TextButton } from '../../components';
import { ROUTES } from '../../navigation/routeNames';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { ConversionRow } from './ConversionRow';

const ROW_COUNT = 3;

/** The latest conversions. Renders nothing until the trader has one. */
export const RecentConversions = memo(function RecentConversions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { currentData } = useListConversionsQuery({ limit: ROW_COUNT }, { skip: !isSignedIn });
  if (!currentData?.items.length) {
    return null;
  }
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="label">
          {t('convert.recent')}
        </AppText>
        <TextButton
          label={t('convert.seeAll')}
          onPress={() => navigation.navigate(ROUTES.conversionHistory)}
        />
      </View>
      {currentData.items.map((conversion) => (
        <ConversionRow key={conversion.id} conversion={conversion} style={styles.row} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 6,
  },
  row: { paddingHorizontal: 0 },
});
