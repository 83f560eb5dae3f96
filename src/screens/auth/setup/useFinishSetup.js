import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage, useUpdateAccountMutation } from '../../../api';
import { storeAccount } from '../../../store/sessionActions';
import { useBiometricEnrollment } from '../useBiometricEnrollment';

/** @param {string | null} pin The PIN that was just set. Null when setup resumes, and biometrics are then not offered. */
export function useFinishSetup({ pin }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isAvailable, sensorName, sensorIcon, enableBiometrics } = useBiometricEnrollment();
  const [updateAccount, { error }] = useUpdateAccountMutation();
  const [isBusy, setIsBusy] = useState(false);
  const canEnableBiometrics = isAvailable && pin !== null;

  async function finishSetup({ isBiometricsChosen }) {
    setIsBusy(true);
    // Biometrics are optional, so a cancelled or failed enrollment does not block the account.
    if (canEnableBiometrics && isBiometricsChosen) {
      await enableBiometrics(pin);
    }
    const { data } = await updateAccount({ body: { hasAcceptedTerms: true } });
    setIsBusy(false);
    if (data) {
      dispatch(storeAccount(data));
    }
  }

  return {
    canEnableBiometrics,
    sensorName,
    sensorIcon,
    finishSetup,
    isBusy,
    error: error && getErrorMessage(t, error),
  };
}
