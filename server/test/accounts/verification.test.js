import { MAX_UPLOAD_BYTES } from '@daric/trading-rules/uploads';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { waitForEmail } from '../support/emails.js';
import { startTestServer } from '../support/startTestServer.js';
import { createTestMarket, expectProblem, readBody, sendOrder } from '../support/trading.js';
import { createTestImage, uploadTestImage } from '../support/uploads.js';
import { sendVerification } from '../support/verifications.js';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let market;
let trader;
beforeAll(async () => {
  server = await startTestServer();
  market = await createTestMarket(server);
});
beforeEach(async () => {
  trader = await server.createTestUser({ kycStatus: 'none', balances: { USDT: '100' } });
});
afterAll(() => server.stop());

const sendBuyOrder = () =>
  sendOrder(trader, { symbol: market.spotSymbol, side: 'buy', price: '10000', qty: '0.001' });

describe('uploads', () => {
  const sendUpload = (bytes) => trader.api.post('/uploads').attach('file', bytes, 'photo.jpg');

  async function readStoredMetadata(image) {
    const { id } = await readBody(sendUpload(await image.jpeg().toBuffer()));
    return sharp(await readBody(trader.api.get(`/uploads/${id}`))).metadata();
  }

  test('a photo with an EXIF rotation is stored upright', async () => {
    const photo = createTestImage({ width: 64, height: 48 }).withMetadata({ orientation: 6 });
    expect(await readStoredMetadata(photo)).toMatchObject({ width: 48, height: 64 });
  });

  test('EXIF data is removed', async () => {
    const photo = createTestImage().withExif({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    });
    expect(await readStoredMetadata(photo)).not.toHaveProperty('exif');
  });

  test('a 12-megapixel photo is scaled down', async () => {
    const photo = createTestImage({ width: 4032, height: 3024 });
    expect(await readStoredMetadata(photo)).toMatchObject({ width: 2800, height: 2100 });
  });

  test('a file over 10 MB returns 413', async () => {
    await expectProblem(sendUpload(Buffer.alloc(MAX_UPLOAD_BYTES + 1)), 413, 'payload_too_large');
  });

  test.each(['', 'plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'the content %j returns unsupported_image',
    async (content) => {
      await expectProblem(sendUpload(Buffer.from(content)), 422, 'unsupported_image');
    },
  );

  test('only an unattached upload expires', async () => {
    const [attachedId, unattachedId] = [
      await uploadTestImage(trader),
      await uploadTestImage(trader),
    ];
    await server.services.uploads.attachUploads(server.pool, trader.userId, [attachedId]);
    server.clock.advanceBy(DAY_MS + 1);
    await server.services.uploads.deleteExpiredUploads();
    await trader.api.get(`/uploads/${attachedId}`).expect(200);
    await trader.api.get(`/uploads/${unattachedId}`).expect(404);
  });
});

describe('verification', () => {
  async function submitVerification(overrides) {
    await readBody(sendVerification(trader, overrides));
    const [verification] = await server.services.verification.listUserVerifications(trader.userId);
    return { verificationId: verification.id };
  }

  test('a submission joins the end of the review queue with a normalized name', async () => {
    await submitVerification({ legalName: '  Test   Trader ' });
    const { items } = await server.services.verification.listPendingVerifications();
    expect(items.at(-1)).toMatchObject({
      email: trader.email,
      legalName: 'Test Trader',
      status: 'pending',
    });
  });

  test('a trader under 18 is refused', async () => {
    const dateOfBirth = `${server.clock.now().getUTCFullYear() - 17}-01-01`;
    await expectProblem(sendVerification(trader, { dateOfBirth }), 422, 'underage');
  });

  test.each([{ legalName: '   ' }, { country: 'ZZ' }])('%j returns 400', async (overrides) => {
    await expectProblem(sendVerification(trader, overrides), 400, 'invalid_request');
  });

  test('a second submission is refused while one is pending', async () => {
    await submitVerification();
    await expectProblem(sendVerification(trader), 409, 'verification_already_submitted');
  });

  test('an approval lets the trader place an order at once', async () => {
    const submission = await submitVerification();
    await expectProblem(sendBuyOrder(), 403, 'kyc_required');
    await server.services.verification.approveVerification(submission);
    await sendBuyOrder().expect(200);
  });

  test('a rejection gives its reason on the account and by e-mail', async () => {
    await server.services.verification.rejectVerification({
      ...(await submitVerification()),
      reason: 'Blurred',
    });
    expect(await readBody(trader.api.get('/account'))).toMatchObject({
      kycStatus: 'rejected',
      kycRejectionReason: 'Blurred',
    });
    expect((await waitForEmail(server, trader.email)).text).toContain('Blurred');
  });

  test('a rejected trader can submit again', async () => {
    await server.services.verification.rejectVerification({
      ...(await submitVerification()),
      reason: 'Blurred',
    });
    expect(await readBody(sendVerification(trader))).toMatchObject({
      kycStatus: 'pending',
      kycRejectionReason: null,
    });
  });

  test('a submission is reviewed only once', async () => {
    const submission = await submitVerification();
    await server.services.verification.rejectVerification({ ...submission, reason: 'Blurred' });
    await expect(
      server.services.verification.approveVerification(submission),
    ).rejects.toMatchObject({ code: 'verification_not_pending' });
  });
});

test('a frozen account places no order until it is unfrozen', async () => {
  trader = await server.createTestUser({ balances: { USDT: '100' } });
  await sendBuyOrder().expect(200);
  await server.services.accounts.setFrozen({ userId: trader.userId, isFrozen: true });
  await expectProblem(sendBuyOrder(), 403, 'account_frozen');
  await server.services.accounts.setFrozen({ userId: trader.userId, isFrozen: false });
  await sendBuyOrder().expect(200);
});
