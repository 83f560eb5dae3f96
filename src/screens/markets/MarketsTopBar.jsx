import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle, SearchField, SupportButton, Touchable } from '../../components';
import { useNavigateSignedIn } from '../../hooks/useNavigateSignedIn';
import { ROUTES } from '../../navigation/routeNames';

export const MarketsTopBar = memo(function MarketsTopBar({ onSearch }) {
  const { t } = useTranslation();
  const navigateSignedIn = useNavigateSignedIn();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('markets.profile')}
        style={styles.profileButton}
        onPress={() => navigateSignedIn(ROUTES.profile)}
      >
        <IconCircle icon={UserRound} />
      </Touchable>
      <SearchField placeholder={t('markets.search')} style={styles.search} onSearch={onSearch} />
      <SupportButton />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 5,
    paddingVertical: 5,
  },
  profileButton: { padding: 4 },
  search: { flex: 1, marginLeft: 8, marginRight: 2 },
});
