import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { Callout, TextButton } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routeNames';
import { useServices } from '../../services/ServicesContext';

/** One callout for each thing that currently restricts the account or this phone. */
export function AccountNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { deviceInfo } = useServices();
  const { account } = useAccount();
  const openSupport = () => navigation.navigate(ROUTES.newSupportRequest, { category: 'account' });
  return (
    <>
      {account?.frozenAt && (
        <Callout tone="sell" icon={Snowflake} message={t('profile.notices.frozen')}>
          <TextButton label={t('auth.restriction.frozen.action')} onPress={openSupport} />
        </Callout>
      )}
      {deviceInfo.isRooted() && (
        <Callout tone="sell" icon={ShieldAlert} message={t('profile.notices.rooted')}>
          <TextButton label={t('auth.rooted.contactSupport')} onPress={openSupport} />
        </Callout>
      )}
      {account?.withdrawalHoldUntil && (
        <Callout
          icon={Clock}
          message={t('profile.notices.withdrawalHold', {
            time: formatDateTime(account.withdrawalHoldUntil),
          })}
        />
      )}
    </>
  );
}
