import { z } from 'zod/v3';

import { buildAmountSchema, buildTextSchema, toAmountText } from '../../components/forms';
import { buildLocationSchema, toLocationValue } from '../members';
import { buildPhotosSchema, getUploadIds, toPhotoValues } from '../uploads';

export function buildProductSchema(limits, contactShape = {}) {
  return z.object({
    photos: buildPhotosSchema({ minCount: 1 }),
    title: buildTextSchema({ maxLength: limits.maxTitleLength, requiredMessage: 'Say what you’re selling.' }),
    priceKobo: buildAmountSchema(),
    category: z.string().min(1, 'Choose a category.'),
    condition: z.string().min(1, 'Choose new or used.'),
    location: buildLocationSchema('Choose where the item is.'),
    description: buildTextSchema({ maxLength: limits.maxDescriptionLength }),
    ...contactShape,
  });
}

/** The form's values for `product`, which is only `{ state, city }` for a new one. */
export function toProductValues({
  photos = [],
  title = '',
  category = '',
  condition = '',
  description = '',
  ...product
}) {
  return {
    photos: toPhotoValues(photos),
    title,
    priceKobo: toAmountText(product.priceKobo),
    category,
    condition,
    location: toLocationValue(product),
    description,
  };
}

export function toProductBody({ photos, title, priceKobo, category, condition, location, description }) {
  return {
    photoIds: getUploadIds(photos),
    title,
    priceKobo,
    category,
    condition,
    ...location,
    description: description ?? '',
  };
}

export const productFilterSchema = z
  .object({
    location: z.object({ state: z.string(), city: z.string().nullish() }).nullable(),
    minPriceKobo: buildAmountSchema({ isOptional: true }),
    maxPriceKobo: buildAmountSchema({ isOptional: true }),
    condition: z.string().nullable(),
    order: z.string().nullable(),
  })
  .refine(({ minPriceKobo, maxPriceKobo }) => !(maxPriceKobo && minPriceKobo > maxPriceKobo), {
    path: ['maxPriceKobo'],
    message: 'This is below the starting price.',
  })
  .transform(({ location, ...filters }) => ({ ...filters, state: location?.state, city: location?.city }));

export function toFilterValues({ state, city = null, minPriceKobo, maxPriceKobo, condition = null, order = null }) {
  return {
    location: state ? { state, city } : null,
    minPriceKobo: toAmountText(minPriceKobo),
    maxPriceKobo: toAmountText(maxPriceKobo),
    condition,
    order,
  };
}
