import type { Sharp } from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 210_000_000;
/** A HEIC image is decoded whole, at 4 bytes per pixel. */
const MAX_HEIC_PIXEL_COUNT = 64_000_000;
const PREVIEW_SIZE_PIXELS = 2400;
const THUMBNAIL_SIZE_PIXELS = 400;

export interface ImageVariants {
  preview: Buffer;
  thumbnail: Buffer;
}

async function openImage(content: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  // The cache would keep decrypted images in memory.
  sharp.cache(false);
  // Phone cameras write JPEGs that raise harmless decoder warnings.
  const image = sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'truncated' });
  const metadata = await image.metadata();
  if (metadata.compression !== 'hevc') {
    return image.autoOrient();
  }

  // sharp reads HEIC metadata but has no HEVC decoder.
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > MAX_HEIC_PIXEL_COUNT) {
    throw new Error(
      `pixelCount ${pixelCount} exceeds MAX_HEIC_PIXEL_COUNT ${MAX_HEIC_PIXEL_COUNT}`
    );
  }
  const { default: decodeHeic } = await import('heic-decode');
  const { data, width, height } = await decodeHeic({ buffer: content });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** Returns upright JPEGs with no metadata. Throws when `content` cannot be decoded. */
export async function renderImageVariants(content: Buffer): Promise<ImageVariants> {
  const image = (await openImage(content)).flatten({ background: 'white' }).jpeg({ quality: 85 });
  const preview = await image
    .clone()
    .resize(PREVIEW_SIZE_PIXELS, PREVIEW_SIZE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  const thumbnail = await image.resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS).toBuffer();
  return { preview, thumbnail };
}
