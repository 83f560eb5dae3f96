import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the control once it is enabled. */
export async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Moves a slider up by `stopCount` stops, as a screen reader does. */
export async function advanceSlider(name, stopCount) {
  for (let stopIndex = 0; stopIndex < stopCount; stopIndex += 1) {
    await fireEventAsync(screen.getByRole('slider', { name }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}
