import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components';
import { navigateToTab } from '../../navigation/navigateToTab';
import { ROUTES, TABS } from '../../navigation/routeNames';

/** Deposit, Withdraw and Convert, each preselecting `asset` if there is one. */
export function FundingActions({ asset }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Button
        label={t('wallet.actions.deposit')}
        size="medium"
        style={styles.button}
        onPress={() => navigation.navigate(ROUTES.deposit, { asset })}
      />
      <Button
        label={t('wallet.actions.withdraw')}
        variant="secondary"
        size="medium"
        style={styles.button}
        onPress={() => navigation.navigate(ROUTES.withdraw, { asset })}
      />
      <Button
        label={t('wallet.actions.convert')}
        variant="secondary"
        size="medium"
        style={styles.button}
        onPress={() => navigateToTab(navigation, TABS.trade, { mode: 'convert', fromAsset: asset })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 90, paddingHorizontal: 8 },
});
