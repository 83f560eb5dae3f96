import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useListDevicesQuery, useListPasskeysQuery } from '../../../api';
import { ListRow } from '../../../components';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount } from '../../../hooks/useAccount';
import { ROUTES } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { useBiometricEnrollment } from '../../auth/useBiometricEnrollment';
import { Section } from '../Section';
import { PinSheet } from './PinSheet';

function BiometricsRow() {
  const { t } = useTranslation();
  const { toast } = useServices();
  const { account } = useAccount();
  const { isAvailable, sensorName, sensorIcon, enableBiometrics, disableBiometrics } =
    useBiometricEnrollment();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);

  async function handleDisable() {
    const { error } = await disableBiometrics();
    if (error) {
      toast.showMessage(getErrorMessage(t, error));
    }
  }

  if (!isAvailable || !account) {
    return null;
  }
  return (
    <>
      <SwitchRow
        icon={sensorIcon}
        label={t('auth.biometrics.unlockWith', { sensorName })}
        isOn={account.biometricEnabled}
        onChange={(isOn) => (isOn ? setIsPinSheetOpen(true) : handleDisable())}
      />
      <PinSheet
        isOpen={isPinSheetOpen}
        description={t('profile.biometricsPinReason', { sensorName })}
        onSubmit={enableBiometrics}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </>
  );
}

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useAccount();
  const queryOptions = { skip: !isSignedIn, refetchOnMountOrArgChange: true };
  const passkeys = useListPasskeysQuery(undefined, queryOptions).currentData?.items;
  const devices = useListDevicesQuery(undefined, queryOptions).currentData?.items;
  return (
    <Section title={t('profile.sections.security')}>
      <ListRow
        icon={LockKeyhole}
        label={t('auth.pinChange.header')}
        onPress={() => navigation.navigate(ROUTES.changePin)}
      />
      <BiometricsRow />
      <ListRow
        icon={KeyRound}
        label={t('profile.passkeys.title')}
        value={passkeys?.length}
        onPress={() => navigation.navigate(ROUTES.passkeys)}
      />
      <ListRow
        icon={Smartphone}
        label={t('profile.devices.title')}
        value={devices?.length}
        onPress={() => navigation.navigate(ROUTES.devices)}
      />
    </Section>
  );
}
