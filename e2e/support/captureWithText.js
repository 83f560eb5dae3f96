import { captureScreen } from './captureScreen.js';
import { expect, getVisibleText } from './fixtures.js';

/** Waits until `text` is visible, then captures the screen as `name`. */
export async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
