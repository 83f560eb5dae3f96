import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollBody, TextButton } from '../../../components';
import { PinPad } from '../../../components/PinPad';
import { StepHeading } from '../../../components/StepHeading';

/** The body of a screen that asks for a PIN. The remaining props are those of PinPad. */
export function PinStep({ emblem, title, description, onForgotPin, ...padProps }) {
  const { t } = useTranslation();
  return (
    <ScrollBody bounces={false}>
      <StepHeading icon={LockKeyhole} emblem={emblem} title={title} description={description} />
      <PinPad {...padProps} />
      {onForgotPin && (
        <TextButton
          variant="body"
          label={t('auth.pin.forgot')}
          style={styles.forgotButton}
          onPress={onForgotPin}
        />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ forgotButton: { alignSelf: 'center' } });
