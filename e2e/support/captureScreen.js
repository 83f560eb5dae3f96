import { expect } from '@playwright/test';
import { listSeriousAxeViolations } from './listSeriousAxeViolations.js';
import { listClippedTexts, scaleFonts } from './textLayout.js';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_PHONE_WIDTH = 430;
const LARGE_FONT_SCALE = 1.3;

// Long enough for a re-render and the layout pass that follows it. Animations are off.
const SETTLE_DELAY_MS = 200;

const SMALL_VIEWPORT = { width: 320, height: 632 };
const LARGE_VIEWPORT = { width: 430, height: 850 };

const setLanguage = (page, language) =>
  page.evaluate((tag) => window.daricRuntime.i18n.changeLanguage(tag).then(() => {}), language);

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function saveBothThemes(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}.${colorScheme}`);
  }
}

async function reportClippedTexts(page, name) {
  const texts = await listClippedTexts(page);
  if (texts.length > 0) {
    console.log(`Clipped in ${name}: ${texts.join(' | ')}`);
  }
}

async function auditPhoneLayout(page, name) {
  const initialViewport = page.viewportSize();

  const restoreFonts = await scaleFonts(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, `large-font/${name}`);
  await reportClippedTexts(page, `large-font/${name}`);
  await restoreFonts();

  for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await saveBothThemes(page, `${viewport.width}/${name}`);
    await reportClippedTexts(page, `${viewport.width}/${name}`);
  }
  for (const language of process.env.SCREENSHOT_AUDIT.split(',')) {
    await setLanguage(page, language);
    await saveScreenshot(page, `${language}/${name}`);
    await reportClippedTexts(page, `${language}/${name}`);
  }

  await setLanguage(page, 'en');
  await page.setViewportSize(initialViewport);
}

/**
 * Saves the current state of `page` in both themes, as screenshots/<name>.<theme>.png.
 * With SCREENSHOT_AUDIT set to a list of languages, it also runs axe-core, saves the state at other
 * widths, at 130% font size and in those languages, and prints any clipped text.
 */
export async function captureScreen(page, name) {
  await saveBothThemes(page, name);
  if (!process.env.SCREENSHOT_AUDIT) {
    return;
  }
  expect.soft(await listSeriousAxeViolations(page), name).toEqual([]);
  if (page.viewportSize().width <= MAX_PHONE_WIDTH) {
    await auditPhoneLayout(page, name);
  }
}
