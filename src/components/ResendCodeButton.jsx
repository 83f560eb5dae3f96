import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextButton } from './TextButton';

const getSecondsUntil = (timeMs) => Math.max(0, Math.ceil((timeMs - Date.now()) / 1000));

/** Counts down to `availableAtMs`, then offers to send the code again. */
export function ResendCodeButton({ availableAtMs, isBusy = false, onPress, style }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(() => getSecondsUntil(availableAtMs));

  useEffect(() => {
    // Derived from the time on each tick, because timers stop while the user is in their mail app.
    const updateSeconds = () => setSeconds(getSecondsUntil(availableAtMs));
    updateSeconds();
    const intervalId = setInterval(updateSeconds, 1000);
    return () => clearInterval(intervalId);
  }, [availableAtMs]);

  return (
    <TextButton
      variant="body"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      isDisabled={seconds > 0 || isBusy}
      style={[styles.button, style]}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
