import { useNavigation } from '@react-navigation/native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Callout } from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { getRequiredRoute } from '../../navigation/getRequiredRoute';
import { ROUTES } from '../../navigation/routeNames';
import { useServices } from '../../services/ServicesContext';

/** Warns once per launch on a rooted or jailbroken phone. */
export function RootedDeviceSheet() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = useServices();
  const { account } = useAccount();
  const [isOpen, setIsOpen] = useState(() => deviceInfo.isRooted());
  const canOpenSupport = account !== undefined && getRequiredRoute(account) === null;
  const closeSheet = () => setIsOpen(false);

  function openSupport() {
    closeSheet();
    navigation.navigate(ROUTES.newSupportRequest, { category: 'account' });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('auth.rooted.title')}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('auth.rooted.acknowledge')} onPress={closeSheet} />
          {canOpenSupport && (
            <Button
              variant="secondary"
              label={t('auth.rooted.contactSupport')}
              onPress={openSupport}
            />
          )}
        </>
      }
    >
      <Callout tone="sell" icon={ShieldAlert} message={t('auth.rooted.description')} />
    </BottomSheet>
  );
}
