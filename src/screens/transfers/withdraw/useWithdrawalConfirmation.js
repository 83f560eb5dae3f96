import { CODE_LENGTH, CODE_RESEND_DELAY_MS } from '@daric/trading-rules/credentials';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getErrorCode,
  useConfirmWithdrawalMutation,
  useCreateWithdrawalIntentMutation,
} from '../../../api';
import { useBiometricSigner } from '../../../hooks/useBiometricSigner';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';

const INITIAL_STATE = {
  step: 'review',
  intent: null,
  isFeeUnreviewed: false,
  credential: null,
  code: '',
  error: null,
  resendAtMs: 0,
};

// Any other error of POST /withdrawals is shown at the code step.
const STEPS_BY_ERROR_CODE = {
  invalid_pin: 'pin',
  invalid_signature: 'pin',
  withdrawal_intent_expired: 'review',
};

/** Drives the steps that confirm `withdrawal`: 'review', 'pin' (or biometrics) and 'code'. */
export function useWithdrawalConfirmation({ withdrawal, onConfirmed }) {
  const { t } = useTranslation();
  const { deviceInfo, haptics } = useServices();
  const { formatAmount } = useFormatters();
  const biometricSigner = useBiometricSigner();
  const [createIntent, intentRequest] = useCreateWithdrawalIntentMutation();
  const [confirmWithdrawal, confirmRequest] = useConfirmWithdrawalMutation();
  const [state, setState] = useState(INITIAL_STATE);
  const updateState = (changes) => setState((current) => ({ ...current, ...changes }));
  const { fee: catalogFee, ...intentFields } = withdrawal;
  const fee = state.intent?.fee ?? catalogFee;

  async function submitWithdrawal({ intent, credential, code }) {
    updateState({ error: null });
    const { data: transfer, error } = await confirmWithdrawal({
      body: { intentId: intent.id, code, ...credential },
    });
    if (transfer) {
      haptics.trigger('success');
      onConfirmed(transfer);
      return;
    }
    const errorCode = getErrorCode(error);
    updateState({
      error,
      step: STEPS_BY_ERROR_CODE[errorCode] ?? 'code',
      code: errorCode === 'invalid_code' ? '' : code,
    });
  }

  async function submitPin(pin) {
    const credential = { pin };
    updateState({ credential });
    // After a wrong PIN the code is already known to be right.
    if (state.code.length === CODE_LENGTH) {
      await submitWithdrawal({ ...state, credential });
    } else {
      updateState({ step: 'code', error: null });
    }
  }

  async function signChallenge({ challenge }) {
    const promptMessage = t('transfers.confirm.biometricPrompt', {
      amount: formatAmount(withdrawal.amount, withdrawal.asset),
    });
    const signature = await biometricSigner.signPayload(challenge, promptMessage);
    if (signature) {
      updateState({ step: 'code', credential: { signature }, error: null });
    }
  }

  async function requestCredential(intent) {
    updateState({ step: 'pin', isFeeUnreviewed: false });
    if (biometricSigner.isEnabled) {
      await signChallenge(intent);
    }
  }

  /** Creates an intent, which e-mails a code. A new code needs a new intent and a new credential. */
  async function requestIntent() {
    const { data: intent, error } = await createIntent({
      body: { ...intentFields, isDeviceRooted: deviceInfo.isRooted() },
    });
    if (error) {
      updateState({ error });
      return;
    }
    const isFeeUnreviewed = intent.fee !== fee;
    setState({
      ...INITIAL_STATE,
      intent,
      isFeeUnreviewed,
      resendAtMs: Date.now() + CODE_RESEND_DELAY_MS,
    });
    if (!isFeeUnreviewed) {
      await requestCredential(intent);
    }
  }

  return {
    step: state.step,
    code: state.code,
    error: state.error,
    resendAtMs: state.resendAtMs,
    fee,
    biometricSigner,
    isRequestingIntent: intentRequest.isLoading,
    isSubmitting: confirmRequest.isLoading,
    submitError: confirmRequest.error,
    requestIntent,
    // The intent that reported a new fee has already sent its code.
    confirmReview: () =>
      state.isFeeUnreviewed ? requestCredential(state.intent) : requestIntent(),
    submitPin,
    signChallenge: () => signChallenge(state.intent),
    setCode: (code) => updateState({ code, error: null }),
    submitCode: (code) => submitWithdrawal({ ...state, code }),
  };
}
