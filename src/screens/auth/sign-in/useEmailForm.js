import { isValidEmail, normalizeEmail } from '@daric/trading-rules/credentials';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, useSendSignInCodeMutation } from '../../../api';
import { ROUTES } from '../../../navigation/routeNames';
import { getResendTime } from '../getResendTime';

/** Holds the e-mail address of Welcome. `sendCode` requests a sign-in code and opens code entry. */
export function useEmailForm() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [sendSignInCode, { isLoading }] = useSendSignInCodeMutation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  async function sendCode() {
    const email = normalizeEmail(text);
    if (!isValidEmail(email)) {
      setError(t('apiErrors.invalid_email'));
      return;
    }
    setError(null);
    const result = await sendSignInCode({ body: { email, language: i18n.language } });
    const resendAtMs = getResendTime(result);
    if (resendAtMs) {
      navigation.navigate(ROUTES.signInCode, { email, resendAtMs });
    } else {
      setError(getErrorMessage(t, result.error));
    }
  }

  return { text, changeText, sendCode, isSending: isLoading, error };
}
