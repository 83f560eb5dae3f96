import { createTestImage } from '../../server/test/support/uploads.js';

/** `name` is the button's whole accessible name, or a regular expression. */
export const clickButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true }).click();

/** Opens Profile from the Markets tab. */
export const openProfile = (page) => clickButton(page, /^Profile/);

export async function signOutFromProfile(page) {
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
}

/** Gives the page a platform authenticator that approves every WebAuthn ceremony. */
export async function addVirtualAuthenticator(page) {
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('WebAuthn.enable');
  await cdpSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function choosePhoto(page, title) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await clickButton(page, `Choose: ${title}`);
  const buffer = await createTestImage().jpeg().toBuffer();
  await (await fileChooserPromise).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function fillVerificationForm(page) {
  await page.getByLabel('Legal name').fill('Test Trader');
  await page.getByLabel('Day', { exact: true }).fill('9');
  await page.getByLabel('Month', { exact: true }).fill('4');
  await page.getByLabel('Year', { exact: true }).fill('1990');
  await clickButton(page, /^Country or region/);
  await page.getByLabel('Search countries').fill('portu');
  await clickButton(page, 'Portugal');
  await choosePhoto(page, 'ID document');
  await choosePhoto(page, 'Selfie');
}
