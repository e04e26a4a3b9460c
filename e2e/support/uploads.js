import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '@ojaiki/dev/scripts/servers.mjs';
import { expect } from '@playwright/test';

import { callApi } from './api.js';
import { pressButton } from './fixtures.js';

const PHOTO_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules/@vendure/create/assets/images');

/** A real photograph, a different one for each `index`. */
export function buildPhotoFile(index = 0) {
  const name = readdirSync(PHOTO_DIRECTORY).sort()[index];
  return { name, mimeType: 'image/jpeg', buffer: readFileSync(join(PHOTO_DIRECTORY, name)) };
}

export function buildPdfFile(sizeBytes = 2 ** 20, name = 'My CV.pdf') {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

/** Uploads through the API and returns the upload's id. The default `file` is a PDF for a CV, or else a photo. */
export async function uploadFile(user, purpose, file = purpose === 'cv' ? buildPdfFile() : buildPhotoFile()) {
  const body = new FormData();
  body.append('purpose', purpose);
  body.append('file', new Blob([file.buffer]), file.name);
  return (await callApi(user, 'POST', '/uploads', body)).id;
}

/** Presses the button that opens a file picker, and chooses `files` in it. */
export async function chooseFiles(page, buttonName, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, buttonName)]);
  await fileChooser.setFiles(files);
}

/** Adds `count` photos to the empty PhotoField named `label`, and waits until they are uploaded. */
export async function addPhotos(page, label, count = 1) {
  await pressButton(page, `Add photo: ${label}`);
  const files = Array.from({ length: count }, (_, index) => buildPhotoFile(index));
  await chooseFiles(page, 'Choose from gallery', files);
  await expect(page.getByRole('button', { name: `${label} ${count}, uploaded` })).toBeVisible();
}
