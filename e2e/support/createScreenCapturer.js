import { captureScreen } from './captureScreen.js';
import { expect, getVisibleText } from './fixtures.js';

/** Returns a function that waits for `text` and then captures the screen as `<area>-<state>`. */
export const createScreenCapturer = (area) => async (page, text, state) => {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `${area}-${state}`);
};
