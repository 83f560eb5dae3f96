import { useNavigation, useRoute } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { ROUTES } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { TransferAssetStep } from '../TransferAssetStep';
import { TransferHeader } from '../TransferHeader';
import { useWithdrawalHold } from './useWithdrawalHold';
import { WithdrawForm } from './WithdrawForm';

function WithdrawContent({ symbol }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const holdUntil = useWithdrawalHold();
  const supportAction = {
    actionLabel: t('transfers.withdraw.contactSupport'),
    onAction: () => navigation.navigate(ROUTES.newSupportRequest, { category: 'withdrawal' }),
  };

  if (deviceInfo.isRooted()) {
    return (
      <EmptyState
        icon={ShieldAlert}
        tone="sell"
        title={t('transfers.withdraw.rooted.title')}
        description={t('transfers.withdraw.rooted.description')}
        {...supportAction}
      />
    );
  }
  if (holdUntil) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t('transfers.withdraw.hold.title', {
          date: formatDate(holdUntil),
          time: formatTime(holdUntil),
        })}
        description={t('transfers.withdraw.hold.description')}
        {...supportAction}
      />
    );
  }
  return (
    <TransferAssetStep type="withdrawal" symbol={symbol}>
      {(asset) => <WithdrawForm key={asset.symbol} asset={asset} />}
    </TransferAssetStep>
  );
}

export function WithdrawScreen() {
  const symbol = useRoute().params?.asset;
  return (
    <Screen>
      <TransferHeader type="withdrawal" symbol={symbol} />
      <WithdrawContent symbol={symbol} />
    </Screen>
  );
}
