import { useTranslation } from 'react-i18next';
import {
  useCreatePasskeyRegistrationOptionsMutation,
  useRegisterPasskeyMutation,
} from '../../../api';
import { useServices } from '../../../services/ServicesContext';

/** Returns `addPasskey(pin)`, which resolves with `{ error }`. The error is set if a request failed. */
export function useAddPasskey() {
  const { t } = useTranslation();
  const { passkeys, toast } = useServices();
  const [createOptions] = useCreatePasskeyRegistrationOptionsMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();

  async function createCredential(options) {
    try {
      return await passkeys.createCredential(options);
    } catch {
      toast.showMessage(t('profile.passkeys.createFailed'));
      return null;
    }
  }

  return async function addPasskey(pin) {
    const { data: options, error: optionsError } = await createOptions({ body: { pin } });
    const credential = options && (await createCredential(options));
    if (!credential) {
      return { error: optionsError };
    }
    const { error } = await registerPasskey({ body: { credential } });
    if (!error) {
      toast.showMessage(t('profile.passkeys.added'));
    }
    return { error };
  };
}
