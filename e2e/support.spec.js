import { randomUUID } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import { createTestImage } from '../server/test/support/uploads.js';
import { confirmAction, signInStaff, test } from './support/console.js';
import { expect, getVisibleText, openTab } from './support/fixtures.js';
import { clickButton, fillVerificationForm, openProfile } from './support/profile.js';
import { signUpTrader } from './support/signUpTrader.js';
import {
  attachFiles,
  buildPngFile,
  createRequest,
  fillRequestForm,
  openRequestForm,
  sendChatMessage,
  uploadFile,
} from './support/supportRequests.js';
import { getInput, selectOrderOption } from './support/trading.js';

const createScreenshot = async (name) =>
  buildPngFile(name, await createTestImage().png().toBuffer());

test("acceptance check 11: a request appears as open, and an agent's reply shows in its thread live", async ({
  page,
  consolePage,
  server,
  signInTrader,
}) => {
  const subject = '<b>Deposit</b> not showing';
  await signInStaff(consolePage, server, 'agent@example.com');
  await signInTrader();
  await openRequestForm(page);
  await fillRequestForm(page, { subject, description: 'I sent 500 USDT.' });
  await uploadFile(page, await createScreenshot('<i>receipt.png'));
  await clickButton(page, 'Submit request');
  await expect(getVisibleText(page, 'Open', { exact: true }).last()).toBeVisible();

  await consolePage.getByRole('link', { name: subject }).click();
  await expect(consolePage.getByText('<i>receipt.png')).toBeVisible();
  await consolePage.getByLabel('Reply').fill('We can see your deposit.');
  await clickButton(consolePage, 'Send reply');
  await expect(getVisibleText(page, 'We can see your deposit.')).toBeVisible();
  await expect(getVisibleText(page, 'Awaiting your reply')).toBeVisible();

  await sendChatMessage(page, 'It has arrived.');
  await expect(consolePage.getByText('It has arrived.')).toBeVisible();
});

test('the chat sends and receives over REST when the socket cannot connect', async ({
  page,
  server,
  signInTrader,
}) => {
  await page.routeWebSocket('**/api/ws', (socket) => socket.close());
  const trader = await signInTrader();
  const request = await createRequest(trader);
  await clickButton(page, 'Support');
  await page.getByText(request.subject).click();

  await sendChatMessage(page, 'Any news?');
  await expect
    .poll(() => trader.api.get(`/support-requests/${request.id}`))
    .toMatchObject({ lastMessageText: 'Any news?' });
  await expect(page.getByText('Sending…')).toBeHidden();

  await server.api.post('/dev/support-replies', { requestId: request.id, text: 'It has arrived.' });
  await expect(getVisibleText(page, 'Daric Support')).toBeVisible();
});

test('a new trader signs up, is approved in the console and makes a first trade', async ({
  page,
  consolePage,
  server,
}) => {
  const email = `${randomUUID()}@example.com`;

  await test.step('sign up', async () => {
    await signUpTrader(page, server, email);
  });

  await test.step('submit the verification', async () => {
    await openProfile(page);
    await clickButton(page, /Not verified/);
    await clickButton(page, 'Start verification');
    await fillVerificationForm(page);
    await clickButton(page, 'Submit for review');
    await expect(getVisibleText(page, 'Review in progress')).toBeVisible();
  });

  await test.step('approve it in the console', async () => {
    await signInStaff(consolePage, server, 'agent@example.com');
    await consolePage.getByRole('link', { name: 'Verifications' }).click();
    await consolePage.getByRole('row', { name: email }).getByRole('link').click();
    await confirmAction(consolePage, 'Approve');
    await clickButton(page, 'Start trading');
  });

  await test.step('deposit 100 USDT from the order form', async () => {
    await openTab(page, 'Trade');
    await selectOrderOption(page, 'Market');
    await getInput(page, 'Total (USDT)').fill('50');
    await clickButton(page, 'Deposit USDT');
    await clickButton(page, /ERC20/);
    const address = (await page.getByText(/^0x\w{4} /).textContent()).replaceAll(' ', '');
    await server.api.post('/dev/deposits', {
      asset: 'USDT',
      network: 'ERC20',
      address,
      amount: '100',
    });
    await clickButton(page, 'Back');
    await expect(getVisibleText(page, '100.00 USDT').first()).toBeVisible();
  });

  await test.step('buy BTC for 50 USDT', async () => {
    await clickButton(page, 'Buy BTC');
    await clickButton(page.getByRole('dialog'), /^Confirm/);
    await expect(getVisibleText(page, 'Order filled').first()).toBeVisible();
  });
});

test('a file that is no image, an oversized file and a fourth screenshot are each refused', async ({
  page,
  signInTrader,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signInTrader();
  await openRequestForm(page);
  await attachFiles(page, [
    buildPngFile('notes.png', Buffer.from('Plain text')),
    buildPngFile('huge.png', Buffer.alloc(MAX_UPLOAD_BYTES + 1)),
    await createScreenshot('third.png'),
    await createScreenshot('fourth.png'),
  ]);

  const alert = page.getByRole('alert');
  await expect(alert).toContainText("notes.png: That file isn't a picture we can read.");
  await expect(alert).toContainText('huge.png: This file is larger than 10 MB.');
  await expect(alert).toContainText('You can attach up to 3 screenshots.');
  await expect(alert).toBeInViewport({ ratio: 0.9 });
});
