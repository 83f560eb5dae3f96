import { fireEventAsync, screen } from '@testing-library/react-native';

/** Types `pin` on the visible PIN pad, once its keys are enabled. */
export async function enterPin(pin) {
  for (const digit of pin) {
    await fireEventAsync.press(await screen.findByRole('button', { name: digit, disabled: false }));
  }
}
