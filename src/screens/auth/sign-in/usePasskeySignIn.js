import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  getErrorMessage,
  useAssertPasskeyMutation,
  useCreatePasskeyAssertionOptionsMutation,
} from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { startSession } from '../../../store/sessionActions';

export function usePasskeySignIn() {
  const { t } = useTranslation();
  const { passkeys, deviceInfo } = useServices();
  const dispatch = useDispatch();
  const [createOptions] = useCreatePasskeyAssertionOptionsMutation();
  const [assertPasskey] = useAssertPasskeyMutation();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function signIn() {
    setIsBusy(true);
    setError(null);
    try {
      const credential = await passkeys.getCredential(await createOptions().unwrap());
      if (credential) {
        const device = await deviceInfo.getDescription();
        dispatch(startSession(await assertPasskey({ body: { credential, device } }).unwrap()));
      }
    } catch (failure) {
      // Only a request error has a status; the others come from the phone's credential manager.
      setError(failure.status ? getErrorMessage(t, failure) : t('auth.welcome.passkeyFailed'));
    } finally {
      setIsBusy(false);
    }
  }

  return { isSupported: passkeys.isSupported(), signIn, isBusy, error };
}
