import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useUpdateAccountMutation } from '../../api';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/connectionSlice';
import { signOut } from '../../store/sessionActions';
import { selectArePinAttemptsExhausted } from '../../store/sessionSlice';
import { RestrictionSheet } from './RestrictionSheet';
import { RootedDeviceSheet } from './RootedDeviceSheet';

/** Stores the app's language on the account, for e-mails. */
function useAccountLanguageSync() {
  const { language } = useTranslation().i18n;
  const { account } = useAccount();
  const isOffline = useSelector(selectIsOffline);
  const [updateAccount] = useUpdateAccountMutation();

  const storeLanguage = useEffectEvent(() => {
    if (account && account.language !== language && !isOffline) {
      updateAccount({ body: { language } });
    }
  });

  // `account.language` is no dependency: two devices in different languages would overwrite each other forever.
  useEffect(() => storeLanguage(), [account?.id, language, isOffline]);
}

function useSignOutAfterWrongPins() {
  const { t } = useTranslation();
  const { toast } = useServices();
  const dispatch = useDispatch();
  const arePinAttemptsExhausted = useSelector(selectArePinAttemptsExhausted);
  useEffect(() => {
    if (arePinAttemptsExhausted) {
      toast.showMessage(t('auth.pin.signedOut'));
      dispatch(signOut());
    }
  }, [arePinAttemptsExhausted, dispatch, t, toast]);
}

/** Runs the account's effects and shows its sheets, whichever screen is open. */
export function AccountHost() {
  useAccountLanguageSync();
  useSignOutAfterWrongPins();
  return (
    <>
      <RestrictionSheet />
      <RootedDeviceSheet />
    </>
  );
}
