import sharp from 'sharp';

/** Returns a sharp pipeline for a plain gold image. */
export const createTestImage = ({ width = 64, height = 48 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: '#d1aa67' } });

/** Uploads an image as `trader` and returns the upload's id. */
export async function uploadTestImage(trader) {
  const image = await createTestImage().png().toBuffer();
  const { body } = await trader.api.post('/uploads').attach('file', image, 'image.png').expect(200);
  return body.id;
}
