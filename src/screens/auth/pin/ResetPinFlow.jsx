import Clock from 'lucide-react-native/icons/clock';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  getErrorCode,
  getErrorMessage,
  useSendPinResetCodeMutation,
  useVerifyPinResetCodeMutation,
} from '../../../api';
import {
  Card,
  ErrorText,
  ListRow,
  OnlineButton,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '../../../components';
import { StepHeading } from '../../../components/StepHeading';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../services/ServicesContext';
import { CodeStep } from '../CodeStep';
import { getResendTime } from '../getResendTime';
import { resetPin } from './pinActions';
import { ReplacePinSteps } from './ReplacePinSteps';

function IntroStep({ isPinLocked, onCodeSent }) {
  const { t } = useTranslation();
  const [sendCode, { isLoading, error }] = useSendPinResetCodeMutation();
  const handleSend = async () => onCodeSent(getResendTime(await sendCode()));
  return (
    <ScrollBody
      footer={
        <>
          <ErrorText message={error && getErrorMessage(t, error)} align="center" />
          <OnlineButton
            label={t('auth.pinReset.sendCode')}
            isBusy={isLoading}
            onPress={handleSend}
          />
        </>
      }
    >
      <StepHeading
        icon={LockKeyhole}
        tone={isPinLocked ? 'sell' : 'accent'}
        title={isPinLocked ? t('auth.pinReset.lockedTitle') : t('auth.pinReset.title')}
        description={
          isPinLocked ? t('auth.pinReset.lockedDescription') : t('auth.pinReset.description')
        }
      />
      <Card style={styles.effects}>
        <ListRow icon={Clock} label={t('auth.pinReset.holdEffect')} />
        <ListRow icon={Smartphone} label={t('auth.pinReset.devicesEffect')} />
        <ListRow icon={FingerprintPattern} label={t('auth.pinReset.biometricsEffect')} />
      </Card>
    </ScrollBody>
  );
}

function ResetSteps({ onDone }) {
  const { t } = useTranslation();
  const { toast } = useServices();
  const dispatch = useDispatch();
  const { account } = useAccount();
  const [sendCode] = useSendPinResetCodeMutation();
  const [verifyCode] = useVerifyPinResetCodeMutation();
  const [resendAtMs, setResendAtMs] = useState(null);
  const [verifiedCode, setVerifiedCode] = useState(null);

  async function checkCode(code) {
    const result = await verifyCode({ body: { code } });
    setVerifiedCode(result.error ? null : code);
    return result;
  }

  async function savePin(pin) {
    const result = await dispatch(resetPin({ pin, code: verifiedCode }));
    // The code expired while the user was choosing a PIN.
    if (getErrorCode(result.error) === 'invalid_code') {
      toast.showMessage(getErrorMessage(t, result.error));
      setVerifiedCode(null);
    }
    return result;
  }

  if (verifiedCode) {
    return <ReplacePinSteps onSave={savePin} onDone={onDone} />;
  }
  if (resendAtMs) {
    return (
      <CodeStep
        email={account?.email}
        initialResendAtMs={resendAtMs}
        onSubmit={checkCode}
        onResend={sendCode}
      />
    );
  }
  return <IntroStep isPinLocked={account?.isPinLocked} onCodeSent={setResendAtMs} />;
}

/** Resets the PIN by e-mail code. It needs no route, so the lock screen can show it too. */
export function ResetPinFlow({ onBack, onDone }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('auth.pinReset.header')} onBack={onBack} />
      <ResetSteps onDone={onDone} />
    </Screen>
  );
}

const styles = StyleSheet.create({ effects: { gap: 0, paddingVertical: 6 } });
