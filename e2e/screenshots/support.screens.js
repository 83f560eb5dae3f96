import { captureScreen } from '../support/captureScreen.js';
import { expect, getVisibleText, openTab, test } from '../support/fixtures.js';
import { clickButton } from '../support/profile.js';
import {
  attachFiles,
  buildPngFile,
  createRequest,
  createUpload,
  fillRequestForm,
  sendChatMessage,
  uploadFile,
} from '../support/supportRequests.js';

const LIST_URL = /\/support-requests(\?|$)/;
const MESSAGES_URL = /\/messages(\?|$)/;

const leaveUnanswered = () => {};
const respondWithServerError = (route) =>
  route.fulfill({ status: 500, json: { code: 'internal_error' } });

test('support form and thread', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader();
  await getVisibleText(page, 'BTC').first().waitFor();
  const screenshot = buildPngFile('markets.png', await page.screenshot());
  await clickButton(page, 'Support');
  await page.getByText('No requests').waitFor();
  await captureScreen(page, 'support-empty');

  await clickButton(page, 'New request');
  await captureScreen(page, 'support-form');
  await clickButton(page, 'Submit request');
  await captureScreen(page, 'support-form-errors');
  await clickButton(page, /^Category/);
  await captureScreen(page, 'support-category-sheet');
  await page.getByRole('radio', { name: /^Other/ }).click();
  await fillRequestForm(page, {
    subject: 'Deposit not showing',
    description: "I sent 500 USDT a moment ago and can't see it in my balance yet.",
  });

  await uploadFile(page, screenshot);
  await page.route('**/uploads', respondWithServerError, { times: 1 });
  await attachFiles(page, [{ ...screenshot, name: 'wallet.png' }]);
  await page.getByText(/^wallet.png:/).waitFor();
  await page.route('**/uploads', leaveUnanswered);
  await attachFiles(page, [{ ...screenshot, name: 'receipt.png' }]);
  await captureScreen(page, 'support-form-uploads');
  await clickButton(page, 'Remove receipt.png');
  await page.unrouteAll();
  await clickButton(page, 'Upload wallet.png again');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await clickButton(page, 'Submit request');
  await page.getByLabel('Write a message').waitFor();
  await captureScreen(page, 'support-thread-new');

  const [{ id: requestId }] = (await trader.api.get('/support-requests')).items;
  for (const text of [
    'We can see your deposit. It has 8 of 12 confirmations and should arrive in about a minute.',
    'Could you tell us once it shows up?',
  ]) {
    await server.api.post('/dev/support-replies', { requestId, text });
  }
  await getVisibleText(page, 'Awaiting your reply').last().waitFor();
  await captureScreen(page, 'support-thread');

  await clickButton(page, 'Open screenshot 1');
  await captureScreen(page, 'support-image-viewer');
  await page.mouse.dblclick(70, 200, { delay: 40 });
  await captureScreen(page, 'support-image-viewer-zoomed');
  await clickButton(page, 'Close');

  await page.route('**/messages', respondWithServerError, { times: 1 });
  await sendChatMessage(page, 'It has arrived.');
  await page.getByText(/^Not sent/).waitFor();
  await page.route('**/messages', leaveUnanswered);
  await sendChatMessage(page, 'Thank you!');
  await attachFiles(page, [screenshot]);
  await captureScreen(page, 'support-thread-unsent');
  await page.unrouteAll();
  await clickButton(page, 'Remove markets.png');
  await clickButton(page, 'Retry');

  await clickButton(page, 'Request details');
  await captureScreen(page, 'support-details-sheet');
  await clickButton(page, 'Mark as resolved');
  await page.getByText(/^This request is resolved/).waitFor();
  await captureScreen(page, 'support-thread-resolved');
});

test('support list', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader();
  const resolvedRequest = await createRequest(trader, {
    category: 'account',
    subject: 'Moving to a new phone',
    description: 'How do I keep my passkey?',
  });
  await trader.api.post(`/support-requests/${resolvedRequest.id}/resolution`);
  await createRequest(trader, {
    category: 'trading',
    subject: 'Why was my BTCUSDT stop-loss filled below its trigger price?',
    description: 'I set it at 61,500 and it closed at 61,482.4.',
  });
  const answeredRequest = await createRequest(trader);
  await server.api.post('/dev/support-replies', {
    requestId: answeredRequest.id,
    text: 'We can see your deposit. It has 8 of 12 confirmations.',
  });

  await page.route(LIST_URL, respondWithServerError);
  await clickButton(page, /^Support/);
  await page.getByText("We couldn't load this").waitFor();
  await captureScreen(page, 'support-list-error');
  await page.route(LIST_URL, leaveUnanswered);
  await clickButton(page, 'Retry');
  await captureScreen(page, 'support-list-loading');
  await page.unrouteAll();
  await page.getByText('Deposit not showing').waitFor();
  await captureScreen(page, 'support-list');

  await page.context().setOffline(true);
  await clickButton(page, 'New request');
  await captureScreen(page, 'support-form-offline');
});

test('support thread failures', async ({ page, server, signInTrader }) => {
  const trader = await signInTrader();
  const uploadId = await createUpload(server, trader.userId, 'receipt.png');
  const request = await createRequest(trader, { attachments: [uploadId] });
  await page.route(MESSAGES_URL, respondWithServerError);
  await clickButton(page, 'Support');
  await page.getByText(request.subject).click();
  await page.getByText("We couldn't load this").waitFor();
  await captureScreen(page, 'support-thread-error');

  const pendingRoutes = [];
  await page.route(MESSAGES_URL, (route) => pendingRoutes.push(route));
  await clickButton(page, 'Retry');
  await captureScreen(page, 'support-thread-loading');

  await page.route('**/uploads/*', respondWithServerError);
  await pendingRoutes.at(-1).continue();
  await clickButton(page, 'Open screenshot 1');
  await page.getByText("We couldn't load this screenshot.").waitFor();
  await captureScreen(page, 'support-image-viewer-error');
});

test('support form with a reference', async ({ page, signInTrader }) => {
  const trader = await signInTrader({ balances: { USDT: '100' } });
  await trader.api.post('/orders', {
    clientOrderId: crypto.randomUUID(),
    symbol: 'BTC-USDT',
    side: 'buy',
    type: 'limit',
    price: '40000',
    qty: '0.001',
  });
  await openTab(page, 'Orders');
  await clickButton(page, /^BTC\/USDT/);
  await clickButton(page, 'Get help with this order');
  await page.getByLabel('Subject').waitFor();
  await captureScreen(page, 'support-form-reference');
});
