import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SignOutSheet } from '../SignOutSheet';
import { ResetPinFlow } from './ResetPinFlow';

export function ResetPinScreen() {
  const navigation = useNavigation();
  return <ResetPinFlow onDone={() => navigation.goBack()} />;
}

/** Replaces the tabs until the reset succeeds, so the only way back is to sign out. */
export function PinLockedScreen() {
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <>
      <ResetPinFlow onBack={() => setIsSignOutOpen(true)} />
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  );
}
