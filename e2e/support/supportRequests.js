import { createTestImage } from '../../server/test/support/uploads.js';
import { expect } from './fixtures.js';
import { clickButton } from './profile.js';

export const createRequest = (trader, fields) =>
  trader.api.post('/support-requests', {
    category: 'deposit',
    subject: 'Deposit not showing',
    description: 'I sent 500 USDT.',
    ...fields,
  });

/** Stores an image for the user, and returns its id. */
export async function createUpload(server, userId, fileName) {
  const bytes = await createTestImage({ width: 856, height: 540 }).png().toBuffer();
  return (await server.context.services.uploads.createUpload({ userId, fileName, bytes })).id;
}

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

/** Attaches `file` and waits for its upload to end. */
export async function uploadFile(page, file) {
  await attachFiles(page, [file]);
  await expect(page.getByRole('button', { name: `Remove ${file.name}` })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

export async function sendChatMessage(page, text) {
  await page.getByLabel('Write a message').fill(text);
  await clickButton(page, 'Send');
}
