import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Logo, Screen, TextButton } from '../../../components';
import { signOut } from '../../../store/sessionActions';
import { unlocked } from '../../../store/sessionSlice';
import { GUTTER, HEIGHTS } from '../../../theme';
import { PinStep } from '../pin/PinStep';
import { ResetPinFlow } from '../pin/ResetPinFlow';
import { useUnlock } from './useUnlock';

/** Takes over Android's Back, which would otherwise pop the screens behind the lock. */
function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { signer, unlockWithPin, unlockWithBiometrics, error } = useUnlock();
  const [isResettingPin, setIsResettingPin] = useState(false);
  useAndroidBack(() => (isResettingPin ? setIsResettingPin(false) : BackHandler.exitApp()));
  useEffect(() => Keyboard.dismiss(), []);

  if (isResettingPin) {
    return (
      <ResetPinFlow onBack={() => setIsResettingPin(false)} onDone={() => dispatch(unlocked())} />
    );
  }

  const biometricKey = {
    icon: signer.sensorIcon,
    label: t('auth.biometrics.unlockWith', { sensorName: signer.sensorName }),
    onPress: unlockWithBiometrics,
  };
  return (
    <Screen>
      <View style={styles.header}>
        <TextButton
          variant="body"
          color="textMuted"
          label={t('auth.signOut.action')}
          onPress={() => dispatch(signOut())}
        />
      </View>
      <PinStep
        emblem={<Logo size={56} />}
        title={t('auth.pin.enterTitle')}
        description={t('auth.lock.description')}
        error={error}
        accessoryKey={signer.isEnabled ? biometricKey : undefined}
        onSubmit={unlockWithPin}
        onForgotPin={() => setIsResettingPin(true)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: HEIGHTS.header,
    paddingHorizontal: GUTTER,
  },
});
