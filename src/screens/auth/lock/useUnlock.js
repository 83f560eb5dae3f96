import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorCode, getErrorMessage, useVerifyPinMutation } from '../../../api';
import { useAccount } from '../../../hooks/useAccount';
import { useBiometricSigner } from '../../../hooks/useBiometricSigner';
import { useServices } from '../../../services/ServicesContext';
import { pinAttemptsExhausted, unlocked } from '../../../store/sessionSlice';
import { checkPinOnDevice, clearPinFailures, savePinVerifier } from '../pin/pinVerifier';
import { useBiometricEnrollment } from '../useBiometricEnrollment';

/** `checkPin(pin)` resolves with whether the PIN is right. It asks the server only if the device has no verifier. */
function usePinCheck() {
  const { t } = useTranslation();
  const { secureStorage, crashReporter } = useServices();
  const dispatch = useDispatch();
  const [verifyPin] = useVerifyPinMutation();
  const [error, setError] = useState(null);

  async function checkPinOnServer(pin) {
    const result = await verifyPin({ body: { pin } });
    if (result.error) {
      const isOffline = getErrorCode(result.error) === 'offline';
      setError(isOffline ? t('auth.lock.needsConnection') : getErrorMessage(t, result.error));
      return false;
    }
    await savePinVerifier(secureStorage, pin).catch(crashReporter.captureError);
    return true;
  }

  async function checkPin(pin) {
    const deviceCheck = await checkPinOnDevice(secureStorage, pin).catch((keychainError) => {
      crashReporter.captureError(keychainError);
      return null;
    });
    if (!deviceCheck) {
      return checkPinOnServer(pin);
    }
    const { isMatch, remainingAttempts } = deviceCheck;
    if (!isMatch) {
      setError(t('apiErrors.invalid_pin', { problem: { remainingAttempts } }));
      if (remainingAttempts === 0) {
        dispatch(pinAttemptsExhausted());
      }
    }
    return isMatch;
  }

  return { checkPin, error };
}

/** The lock screen's logic. It prompts for biometrics once, as soon as they are known to be enabled. */
export function useUnlock() {
  const { t } = useTranslation();
  const { secureStorage, crashReporter } = useServices();
  const dispatch = useDispatch();
  const { account } = useAccount();
  const signer = useBiometricSigner();
  const { enableBiometrics } = useBiometricEnrollment();
  const { checkPin, error } = usePinCheck();

  async function unlockWithPin(pin) {
    if (await checkPin(pin)) {
      // Android invalidates the key when a fingerprint is added.
      if (signer.hasKeyFailed) {
        await enableBiometrics(pin);
      }
      dispatch(unlocked());
    }
  }

  async function unlockWithBiometrics() {
    if (await signer.signPayload('unlock', t('auth.lock.prompt'))) {
      dispatch(unlocked());
      await clearPinFailures(secureStorage).catch(crashReporter.captureError);
    }
  }

  const promptForBiometrics = useEffectEvent(unlockWithBiometrics);
  useEffect(() => {
    if (signer.isEnabled) {
      promptForBiometrics();
    }
  }, [signer.isEnabled]);

  // An account that left Security setup before choosing a PIN has nothing to unlock with.
  const hasNoPin = account?.hasPin === false;
  useEffect(() => {
    if (hasNoPin) {
      dispatch(unlocked());
    }
  }, [hasNoPin, dispatch]);

  return { signer, unlockWithPin, unlockWithBiometrics, error };
}
