import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinChangedStep } from './PinChangedStep';
import { PinStep } from './PinStep';
import { useNewPinEntry } from './useNewPinEntry';

/** The last steps of changing or resetting the PIN. `onSave(pin)` resolves with the mutation result. */
export function ReplacePinSteps({ onSave, onDone }) {
  const { t } = useTranslation();
  const [savedAccount, setSavedAccount] = useState();
  const { stepProps } = useNewPinEntry({
    title: t('auth.pin.newTitle'),
    async onConfirm(pin) {
      const result = await onSave(pin);
      setSavedAccount(result.data);
      return result;
    },
  });
  return savedAccount ? (
    <PinChangedStep holdUntil={savedAccount.withdrawalHoldUntil} onDone={onDone} />
  ) : (
    <PinStep {...stepProps} />
  );
}
