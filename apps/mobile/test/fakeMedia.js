import { screen } from '@testing-library/react-native';

import { pressButtons } from './userActions';

/** A gallery that returns one photo, and a document picker that returns a 1 MB PDF. */
export function createFakeMedia(overrides) {
  return {
    requestPermission: async () => true,
    pickImages: async () => ['file:///photo.heic'],
    getPendingImages: async () => [],
    measureImage: async () => ({ width: 4000, height: 3000 }),
    encodeJpeg: async () => ({ uri: 'file:///photo.jpg', sizeBytes: 300_000 }),
    pickDocument: async () => ({ uri: 'file:///cv.pdf', name: 'cv.pdf', sizeBytes: 2 ** 20 }),
    createFormPart: async ({ name }) => name,
    ...overrides,
  };
}

/** A handler for 'POST /uploads' that answers with the ids 'upload-1', 'upload-2' and so on. */
export function createUploadHandler() {
  let uploadCount = 0;
  return () => ({
    id: `upload-${++uploadCount}`,
    fileName: 'cv.pdf',
    contentType: 'application/pdf',
    sizeBytes: 2 ** 20,
  });
}

/** Adds the fake gallery's photos to the PhotoField named `label`, and waits until the first is uploaded. */
export async function addPhotos(user, label) {
  await pressButtons(user, `Add photo: ${label}`, 'Choose from gallery');
  await screen.findByRole('button', { name: `${label} 1, uploaded` });
}
