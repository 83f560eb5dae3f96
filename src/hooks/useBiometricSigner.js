import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { useAccount } from './useAccount';
import { useBiometricSensor } from './useBiometricSensor';
import { usePreference } from './usePreference';

/** Signs with this device's biometric key. `hasKeyFailed` means that the key may need replacing. */
export function useBiometricSigner() {
  const { t } = useTranslation();
  const { biometrics, toast } = useServices();
  const { account } = useAccount();
  const { isAvailable, sensorName, sensorIcon } = useBiometricSensor();
  // Stands in for the account after a cold start without a connection.
  const [hasBiometricKey] = usePreference('hasBiometricKey');
  const [hasKeyFailed, setHasKeyFailed] = useState(false);

  /** Resolves with the base64 signature, or with null when the user has to enter the PIN instead. */
  async function signPayload(payload, promptMessage) {
    try {
      return await biometrics.signPayload({
        payload,
        promptMessage,
        cancelLabel: t('auth.biometrics.usePin'),
      });
    } catch {
      setHasKeyFailed(true);
      toast.showMessage(t('auth.biometrics.failed', { sensorName }));
      return null;
    }
  }

  const isEnabled = isAvailable && Boolean(account?.biometricEnabled ?? hasBiometricKey);
  return { isEnabled, sensorName, sensorIcon, hasKeyFailed, signPayload };
}
