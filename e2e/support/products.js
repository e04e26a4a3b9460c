import { randomUUID } from 'node:crypto';

import { callApi } from './api.js';
import { buildPhotoFile, uploadFile } from './uploads.js';

export function generateTitle(prefix) {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function publishPhoneNumber(user, phoneNumber = '+2348030000099') {
  return callApi(user, 'PUT', '/me/profile', { name: user.name, phoneNumber, whatsappNumber: phoneNumber });
}

/** Lists a product with a unique title and returns it. A seller who has no phone number is given one. */
export async function createProduct(seller, { photoCount = 1, ...fields } = {}) {
  if (!seller.phoneNumber) await publishPhoneNumber(seller);
  const photoIds = await Promise.all(
    Array.from({ length: photoCount }, (_, index) => uploadFile(seller, 'product_photo', buildPhotoFile(index))),
  );
  return callApi(seller, 'POST', '/products', {
    title: generateTitle('Console table'),
    description: 'Solid wood, with two drawers.',
    priceKobo: 9_500_000,
    category: 'home',
    condition: 'used',
    state: 'Lagos',
    city: 'Ikeja',
    photoIds,
    ...fields,
  });
}
