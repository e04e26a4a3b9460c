import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '@ojaiki/dev/scripts/servers.mjs';

import { callApi } from './api.js';

const PHOTO_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules/@vendure/create/assets/images');

/** Three photographs of chairs. */
export const PHOTO_PATHS = ['kari-shea-398668', 'andres-jasso-220776', 'jean-philippe-delberghe-1400011'].map((name) =>
  join(PHOTO_DIRECTORY, `${name}-unsplash.jpg`),
);

export function generateTitle(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function publishPhoneNumber(user, phoneNumber = '+2348030000099') {
  return callApi(user, 'PUT', '/me/profile', { name: user.name, phoneNumber, whatsappNumber: phoneNumber });
}

async function uploadProductPhoto(seller, path) {
  const body = new FormData();
  body.append('purpose', 'product_photo');
  body.append('file', new Blob([readFileSync(path)]), 'photo.jpg');
  return (await callApi(seller, 'POST', '/uploads', body)).id;
}

/** Lists a product with a unique title and returns it. A seller who has no phone number is given one. */
export async function createProduct(seller, { photoCount = 1, ...fields } = {}) {
  if (!seller.phoneNumber) await publishPhoneNumber(seller);
  const photoIds = await Promise.all(PHOTO_PATHS.slice(0, photoCount).map((path) => uploadProductPhoto(seller, path)));
  return callApi(seller, 'POST', '/products', {
    title: generateTitle('Armchair'),
    description: 'Firm foam and solid legs.',
    priceKobo: 9_500_000,
    category: 'home',
    condition: 'used',
    state: 'Lagos',
    city: 'Ikeja',
    photoIds,
    ...fields,
  });
}
