import { CODE_LENGTH } from '@daric/trading-rules/credentials';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isOutcomeUnknown } from '../../../api';
import { AppText, BottomSheet, ErrorText, OnlineButton, TextButton } from '../../../components';
import { CodeInput } from '../../../components/CodeInput';
import { PinPad } from '../../../components/PinPad';
import { ResendCodeButton } from '../../../components/ResendCodeButton';
import { useAccount } from '../../../hooks/useAccount';
import { ROUTES } from '../../../navigation/routeNames';
import { ReviewStep } from './ReviewStep';
import { useWithdrawalConfirmation } from './useWithdrawalConfirmation';

function PinStep({ confirmation: { biometricSigner, signChallenge, submitPin }, errorMessage }) {
  const { isEnabled, sensorIcon, sensorName } = biometricSigner;
  return (
    <PinPad
      isCompact
      error={errorMessage}
      accessoryKey={
        isEnabled ? { icon: sensorIcon, label: sensorName, onPress: signChallenge } : undefined
      }
      onSubmit={submitPin}
    />
  );
}

function CodeStep({ confirmation, errorMessage }) {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { code, isSubmitting, submitError, submitCode } = confirmation;
  // The withdrawal may exist. Only a repeat of the same intent is safe, so no new code is offered.
  const needsRetry = Boolean(submitError) && isOutcomeUnknown(submitError);
  return (
    <>
      <AppText color="textMuted">
        {t('transfers.confirm.codeHint', { email: account?.email })}
      </AppText>
      <CodeInput
        value={code}
        error={needsRetry ? t('transfers.confirm.outcomeUnknown') : errorMessage}
        onChangeValue={confirmation.setCode}
        onComplete={submitCode}
      />
      {!needsRetry && (
        <ResendCodeButton
          availableAtMs={confirmation.resendAtMs}
          isBusy={confirmation.isRequestingIntent || isSubmitting}
          onPress={confirmation.requestIntent}
        />
      )}
      <OnlineButton
        label={needsRetry ? t('common.retry') : t('transfers.confirm.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isBusy={isSubmitting}
        onPress={() => submitCode(code)}
      />
    </>
  );
}

/** One sheet for review, PIN and code. It keeps its step while closed, so that a sent code stays usable. */
export function ConfirmationSheet({ isOpen, withdrawal, network, onConfirmed, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmation = useWithdrawalConfirmation({ withdrawal, onConfirmed });
  const { step, error, isRequestingIntent, isSubmitting } = confirmation;
  const errorMessage = error && getErrorMessage(t, error);

  function openPinReset() {
    onClose();
    navigation.navigate(ROUTES.resetPin);
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(`transfers.confirm.title.${step}`)}
      titleAccessory={
        step === 'pin' && (
          <TextButton label={t('transfers.confirm.forgotPin')} onPress={openPinReset} />
        )
      }
      isDismissible={!isRequestingIntent && !isSubmitting}
      onClose={onClose}
      footer={
        step === 'review' && (
          <>
            <ErrorText message={errorMessage} />
            <OnlineButton
              label={t('common.confirm')}
              isBusy={isRequestingIntent}
              onPress={confirmation.confirmReview}
            />
          </>
        )
      }
    >
      {step === 'review' && (
        <ReviewStep withdrawal={withdrawal} network={network} fee={confirmation.fee} />
      )}
      {step === 'pin' && <PinStep confirmation={confirmation} errorMessage={errorMessage} />}
      {step === 'code' && <CodeStep confirmation={confirmation} errorMessage={errorMessage} />}
    </BottomSheet>
  );
}
