import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleteBiometricKeyMutation, useRegisterBiometricKeyMutation } from '../../api';
import { useBiometricSensor } from '../../hooks/useBiometricSensor';
import { useServices } from '../../services/ServicesContext';
import { storeAccount } from '../../store/sessionActions';

/** Adds to `useBiometricSensor`. Each function resolves with `{ error }`, which is set if its request failed. */
export function useBiometricEnrollment() {
  const { t } = useTranslation();
  const { biometrics, toast, crashReporter } = useServices();
  const dispatch = useDispatch();
  const sensor = useBiometricSensor();
  const [registerKey] = useRegisterBiometricKeyMutation();
  const [deleteKey] = useDeleteBiometricKeyMutation();

  /** Signing once shows the system's consent prompt and proves that the key works. Null if it does not. */
  async function createWorkingKey() {
    const { sensorName } = sensor;
    try {
      const publicKey = await biometrics.createKey();
      const signature = await biometrics.signPayload({
        payload: 'enroll',
        promptMessage: t('auth.biometrics.turnOnPrompt', { sensorName }),
        cancelLabel: t('common.cancel'),
      });
      return signature && publicKey;
    } catch {
      toast.showMessage(t('auth.biometrics.turnOnFailed', { sensorName }));
      return null;
    }
  }

  const deleteDeviceKey = () => biometrics.deleteKey().catch(crashReporter.captureError);

  async function enableBiometrics(pin) {
    const publicKey = await createWorkingKey();
    const { data, error } = publicKey ? await registerKey({ body: { pin, publicKey } }) : {};
    if (data) {
      dispatch(storeAccount(data));
    } else {
      await deleteDeviceKey();
    }
    return { error };
  }

  async function disableBiometrics() {
    const { data, error } = await deleteKey();
    if (data) {
      dispatch(storeAccount(data));
      await deleteDeviceKey();
    }
    return { error };
  }

  return { ...sensor, enableBiometrics, disableBiometrics };
}
