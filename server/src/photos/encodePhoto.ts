import sharp from 'sharp';

import { ApiError } from '../http/errors.js';

const MAX_PIXEL_COUNT = 25_000_000;
const MAX_SIDE_PIXELS = 900;
const JPEG_QUALITY = 75;

const FILE_SIGNATURES = [
  /^ffd8ff/, // JPEG
  /^89504e470d0a1a0a/, // PNG
  /^52494646.{8}57454250/, // WebP
];

function throwInvalidImageError(): never {
  throw new ApiError(422, 'invalid_image', 'The body is not a complete JPEG, PNG or WebP image.');
}

/** Decodes an upload and returns an upright JPEG without metadata. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  // Checked first, so that an upload never reaches sharp's other decoders, such as SVG.
  const header = upload.subarray(0, 12).toString('hex');
  if (!FILE_SIGNATURES.some((signature) => signature.test(header))) throwInvalidImageError();

  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImageError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(422, 'image_too_large', `The image exceeds ${MAX_PIXEL_COUNT} pixels.`);
  }
  return sharp(upload, { limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwInvalidImageError);
}
