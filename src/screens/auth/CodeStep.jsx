import { CODE_LENGTH } from '@daric/trading-rules/credentials';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorMessage } from '../../api';
import { AppText, Button, ScrollBody } from '../../components';
import { CodeInput } from '../../components/CodeInput';
import { ResendCodeButton } from '../../components/ResendCodeButton';
import { StepHeading } from '../../components/StepHeading';
import { useServices } from '../../services/ServicesContext';
import { getResendTime } from './getResendTime';

function useCodeEntry({ initialResendAtMs, onSubmit, onResend }) {
  const { t } = useTranslation();
  const { toast, haptics } = useServices();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [resendAtMs, setResendAtMs] = useState(initialResendAtMs);
  const [isBusy, setIsBusy] = useState(false);

  async function sendRequest(startRequest) {
    setIsBusy(true);
    const result = await startRequest();
    setIsBusy(false);
    setError(result.error && getErrorMessage(t, result.error));
    return result;
  }

  function changeCode(nextCode) {
    setCode(nextCode);
    setError(null);
  }

  async function submitCode(completeCode) {
    const result = await sendRequest(() => onSubmit(completeCode));
    // After any other failure the code stays, so that it can be sent again.
    if (getErrorCode(result.error) === 'invalid_code') {
      haptics.trigger('error');
      setCode('');
    }
  }

  async function resendCode() {
    const result = await sendRequest(onResend);
    setResendAtMs(getResendTime(result) ?? resendAtMs);
    if (!result.error) {
      setCode('');
      toast.showMessage(t('auth.code.resent'));
    }
  }

  return { code, error, resendAtMs, isBusy, changeCode, submitCode, resendCode };
}

/** Asks for the code sent to `email`. `onSubmit(code)` and `onResend()` resolve with a mutation result. */
export function CodeStep({ email, ...entryOptions }) {
  const { t } = useTranslation();
  const { code, error, resendAtMs, isBusy, changeCode, submitCode, resendCode } =
    useCodeEntry(entryOptions);
  const isComplete = code.length === CODE_LENGTH;
  return (
    <ScrollBody
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={!isComplete}
          isBusy={isComplete && isBusy}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        icon={Mail}
        title={t('auth.code.title')}
        description={t('auth.code.description')}
      >
        <AppText variant="label" align="center">
          {email}
        </AppText>
      </StepHeading>
      <CodeInput value={code} error={error} onChangeValue={changeCode} onComplete={submitCode} />
      <ResendCodeButton availableAtMs={resendAtMs} isBusy={isBusy} onPress={resendCode} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.code.hint')}
      </AppText>
    </ScrollBody>
  );
}
