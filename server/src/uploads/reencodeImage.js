import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';

const MAX_INPUT_PIXELS = 110_000_000;
const MAX_OUTPUT_EDGE_PIXELS = 2800;

// Uploads are untrusted, so every other decoder, such as SVG, stays off.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
// Each image is processed once, so the operation cache would only retain memory.
sharp.cache(false);

function throwUnsupportedImage() {
  throw new ApiError(422, 'unsupported_image', 'file is not a complete JPEG, PNG or WebP image');
}

/** Returns an upright JPEG without metadata, as `{ content, contentType, width, height }`. */
export async function reencodeImage(bytes) {
  if (bytes.length === 0) {
    throwUnsupportedImage();
  }
  // Some phone cameras write JPEGs that decode with warnings, which the default `failOn` refuses.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(
      413,
      'image_too_large',
      `width=${width} by height=${height} exceeds maxPixels=${MAX_INPUT_PIXELS}`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .resize(MAX_OUTPUT_EDGE_PIXELS, MAX_OUTPUT_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnsupportedImage);
  return { content: data, contentType: 'image/jpeg', width: info.width, height: info.height };
}
