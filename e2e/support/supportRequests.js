import { clickButton } from './profile.js';

export async function openRequestForm(page) {
  await clickButton(page, 'Support');
  await clickButton(page, 'New request');
}

export async function fillRequestForm(page, { subject, description }) {
  await clickButton(page, /^Category/);
  await page.getByRole('radio', { name: /^Deposit/ }).click();
  await page.getByLabel('Subject').fill(subject);
  await page.getByLabel('Description').fill(description);
}

/** Builds a file for `attachFiles`. */
export const buildPngFile = (name, buffer) => ({ name, buffer, mimeType: 'image/png' });

export async function attachFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Add screenshots');
  await (await fileChooser).setFiles(files);
}

export async function sendChatMessage(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await clickButton(page, 'Send');
}
