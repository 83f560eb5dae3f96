import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Button, IconCircle, ListSkeleton, QueryContent } from '../../components';
import { ROUTES } from '../../navigation/routeNames';
import { selectIsSignedIn } from '../../store/sessionSlice';
import { GUTTER } from '../../theme';

/** An empty state of one row, which fits between the order form and the tab bar. */
function EmptyRow({ icon, title, action }) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} tone="neutral" />
      <AppText color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

function SignInButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('common.signIn')}
      onPress={() => navigation.navigate(ROUTES.welcome)}
    />
  );
}

/** Renders `children(query.items)` below an order form, or a compact visitor, loading or empty state. */
export function ActivityContent({ query, icon, emptyTitle, visitorTitle, children }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  if (!isSignedIn) {
    return <EmptyRow icon={icon} title={visitorTitle} action={<SignInButton />} />;
  }
  return (
    <QueryContent query={query} isCompact skeleton={<ListSkeleton rowCount={2} hasIcons={false} />}>
      {() =>
        query.items.length > 0 ? children(query.items) : <EmptyRow icon={icon} title={emptyTitle} />
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
  },
  title: { flex: 1 },
});
