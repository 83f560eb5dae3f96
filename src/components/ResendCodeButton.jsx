import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCountdown } from '../hooks/useCountdown';
import { TextButton } from './TextButton';

/** Counts down to `availableAtMs`, then offers to send the code again. */
export function ResendCodeButton({ availableAtMs, isBusy = false, onPress }) {
  const { t } = useTranslation();
  const seconds = useCountdown(availableAtMs);
  return (
    <TextButton
      variant="body"
      label={seconds > 0 ? t('auth.code.resendIn', { seconds }) : t('auth.code.resend')}
      isDisabled={seconds > 0 || isBusy}
      style={styles.button}
      onPress={() => onPress()}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center' } });
