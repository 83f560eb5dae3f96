import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api';
import { AppText, BottomSheet } from '../../../components';
import { PinPad } from '../../../components/PinPad';

/** Asks for the PIN that an action needs. It closes unless `onSubmit(pin)` resolves with an `error`. */
export function PinSheet({ isOpen, description, onSubmit, onClose }) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);

  function closeSheet() {
    setError(null);
    onClose();
  }

  async function submitPin(pin) {
    const result = await onSubmit(pin);
    if (result.error) {
      setError(getErrorMessage(t, result.error));
    } else {
      closeSheet();
    }
  }

  return (
    <BottomSheet isOpen={isOpen} title={t('auth.pin.enterTitle')} onClose={closeSheet}>
      <AppText color="textMuted">{description}</AppText>
      <PinPad isCompact error={error} onSubmit={submitPin} />
    </BottomSheet>
  );
}
