import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';

/**
 * Asks for a new PIN twice. Spread `stepProps` into a PinStep.
 * @param {(pin: string) => Promise<{ error?: object } | void>} options.onConfirm An error restarts the entry.
 */
export function useNewPinEntry({ title, onConfirm }) {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [error, setError] = useState(null);
  const isConfirming = firstPin !== null;

  function restartEntry(nextError = null) {
    setFirstPin(null);
    setError(nextError);
  }

  async function submitPin(pin) {
    if (!isConfirming) {
      setFirstPin(pin);
      setError(null);
    } else if (pin === firstPin) {
      const result = await onConfirm(pin);
      restartEntry(result?.error && getErrorMessage(t, result.error));
    } else {
      restartEntry(t('auth.pin.mismatch'));
    }
  }

  return {
    isConfirming,
    restartEntry,
    stepProps: {
      title: isConfirming ? t('auth.pin.confirmTitle') : title,
      description: isConfirming
        ? t('auth.pin.confirmDescription')
        : t('auth.pin.createDescription'),
      error,
      onSubmit: submitPin,
    },
  };
}
