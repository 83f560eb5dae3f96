const OUTPUT_DIRECTORY = 'screenshots';

// Longer than the app's longest transition.
const SETTLE_DELAY_MS = 300;

/** Saves the current state of `page` in both themes, as screenshots/<name>.<theme>.png. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
}
