import { uploadTestImage } from './uploads.js';

/** Uploads both photos and sends the verification form. Resolves with the response. */
export async function sendVerification(trader, overrides) {
  const form = {
    legalName: 'Test Trader',
    dateOfBirth: '1990-04-09',
    country: 'PT',
    documentUploadId: await uploadTestImage(trader),
    selfieUploadId: await uploadTestImage(trader),
    ...overrides,
  };
  return trader.api.post('/account/verification').send(form);
}
