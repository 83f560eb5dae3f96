import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types `pin` on the visible PIN pad, and waits for its `onSubmit` to settle. */
export async function enterPin(pin) {
  await screen.findByLabelText(pin[0]);
  for (const digit of pin) {
    // `fireEvent` returns the handler's promise.
    await act(async () => fireEvent.press(screen.getByLabelText(digit)));
  }
}
