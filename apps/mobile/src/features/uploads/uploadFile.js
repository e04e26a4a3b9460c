import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']['UploadSummary']} UploadSummary */

// Five megabytes take about four minutes on a weak 3G connection.
const UPLOAD_TIMEOUT_MS = 5 * 60_000;
const UNREADABLE_PHOTO_MESSAGE = 'We couldn’t read that photo. Remove it and choose another.';
const REFUSAL_CODES = [
  'corrupt_image',
  'file_too_large',
  'http_413',
  'too_many_pixels',
  'unsupported_document_type',
  'unsupported_image_type',
];

export const UPLOAD_ERROR_MESSAGES = {
  corrupt_image: UNREADABLE_PHOTO_MESSAGE,
  unsupported_image_type: UNREADABLE_PHOTO_MESSAGE,
  too_many_pixels: 'That photo is too large. Remove it and choose another.',
  unsupported_document_type: 'Save your CV as PDF or DOCX.',
  upload_not_found: 'A file you added has expired. Remove it and add it again.',
};

/** Whether `error` refuses the file itself, so that sending it again cannot succeed. */
export function isFileRefused(error) {
  return REFUSAL_CODES.includes(error.code);
}

/** @returns {Promise<UploadSummary>} */
export async function uploadFile(media, { purpose, file, onProgress, signal }) {
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('file', await media.createFormPart(file));
  return apiClient.post('/uploads', body, {
    // Without this header, axios labels the body as URL-encoded on Android.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
