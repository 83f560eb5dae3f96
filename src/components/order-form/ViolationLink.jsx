import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { navigateToTab } from '../../navigation/navigateToTab';
import { ROUTES, TABS } from '../../navigation/routeNames';
import { TextButton } from '../TextButton';

/**
 * Links a Violation to its remedy, if it has one.
 * @param {{ fromAsset: string, toAsset: string }} [props.conversion] The same trade in Convert.
 */
export function ViolationLink({ violation, conversion }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (violation?.code === 'insufficient_balance' || violation?.code === 'insufficient_reserve') {
    return (
      <TextButton
        variant="caption"
        label={t('trade.form.deposit', { asset: violation.asset })}
        onPress={() => navigation.navigate(ROUTES.deposit, { asset: violation.asset })}
      />
    );
  }
  if (violation?.code === 'below_min_notional' && conversion) {
    return (
      <TextButton
        variant="caption"
        label={t('trade.form.useConvert')}
        onPress={() => navigateToTab(navigation, TABS.trade, { mode: 'convert', ...conversion })}
      />
    );
  }
  return null;
}
