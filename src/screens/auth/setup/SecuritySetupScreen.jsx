import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen, ScreenHeader } from '../../../components';
import { useAccount } from '../../../hooks/useAccount';
import { createStylesHook, GUTTER } from '../../../theme';
import { setPin } from '../pin/pinActions';
import { PinStep } from '../pin/PinStep';
import { useNewPinEntry } from '../pin/useNewPinEntry';
import { SignOutSheet } from '../SignOutSheet';
import { TermsStep } from './TermsStep';

const STEP_NUMBERS = [1, 2];

function StepProgress({ step }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('auth.setup.step', { step, total: STEP_NUMBERS.length })}
      style={styles.progress}
    >
      {STEP_NUMBERS.map((stepNumber) => (
        <View
          key={stepNumber}
          style={[styles.segment, stepNumber <= step && styles.reachedSegment]}
        />
      ))}
    </View>
  );
}

export function SecuritySetupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasPin = Boolean(useAccount().account?.hasPin);
  const [chosenPin, setChosenPin] = useState(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const { stepProps, isConfirming, restartEntry } = useNewPinEntry({
    title: t('auth.pin.createTitle'),
    onConfirm(pin) {
      setChosenPin(pin);
      return dispatch(setPin({ pin }));
    },
  });

  return (
    <Screen>
      <ScreenHeader
        title={t('auth.setup.header')}
        onBack={() => (isConfirming ? restartEntry() : setIsSignOutOpen(true))}
      />
      <StepProgress step={hasPin ? 2 : 1} />
      {hasPin ? <TermsStep pin={chosenPin} /> : <PinStep {...stepProps} />}
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.accent },
}));
