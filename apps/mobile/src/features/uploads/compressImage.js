import { ApiError } from '../../api';

// Limiting the short side, not the long one, keeps the text of a long screenshot legible.
const MAX_SHORT_SIDE_PIXELS = 1200;
const MAX_PIXEL_COUNT = 12_000_000;
const ENCODING_STEPS = [
  { scale: 1, quality: 0.75 },
  { scale: 1, quality: 0.5 },
  { scale: 0.7, quality: 0.5 },
  { scale: 0.45, quality: 0.4 },
  { scale: 0.25, quality: 0.4 },
];

function computeTargetWidth({ width, height }) {
  return (
    width * Math.min(1, MAX_SHORT_SIDE_PIXELS / Math.min(width, height), Math.sqrt(MAX_PIXEL_COUNT / (width * height)))
  );
}

function throwUnreadableError(error) {
  throw new ApiError({ code: 'corrupt_image', message: error?.message });
}

/** Resolves with the URI of the first encoding of `uri` that has at most `maxBytes`. */
export async function compressImage(media, uri, maxBytes) {
  const targetWidth = computeTargetWidth(await media.measureImage(uri).catch(throwUnreadableError));
  for (const { scale, quality } of ENCODING_STEPS) {
    const width = Math.ceil(targetWidth * scale);
    const image = await media.encodeJpeg(uri, { width, quality }).catch(throwUnreadableError);
    if (image.sizeBytes <= maxBytes) return image.uri;
  }
  throw new ApiError({ code: 'too_many_pixels', message: `no encoding of the image fits maxBytes=${maxBytes}` });
}
