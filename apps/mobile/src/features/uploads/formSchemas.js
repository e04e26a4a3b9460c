import { z } from 'zod/v3';

/**
 * One entry of a PhotoField's value. It is plain JSON, so a draft can hold it.
 * @typedef {{ key: string, uri: string, uploadId: string | null }} PhotoValue
 */

const photoSchema = z.object({ key: z.string(), uri: z.string(), uploadId: z.string().nullable() });

export function buildPhotosSchema({ minCount = 1, requiredMessage = 'Add at least one photo.' } = {}) {
  return z
    .array(photoSchema)
    .min(minCount, requiredMessage)
    .refine((photos) => photos.every((photo) => photo.uploadId), 'Wait for every photo to upload, or remove it.');
}

/** @param {PhotoValue[]} photos */
export function getUploadIds(photos) {
  return photos.map((photo) => photo.uploadId);
}

/**
 * @param {import('@ojaiki/shared/api-schema').components['schemas']['Photo'][]} photos
 * @returns {PhotoValue[]}
 */
export function toPhotoValues(photos) {
  return photos.map(({ id, thumbnailUrl }) => ({ key: id, uri: thumbnailUrl, uploadId: id }));
}
