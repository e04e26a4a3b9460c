import { z } from 'zod/v3';

import { UPLOAD_ERROR_MESSAGES } from '../uploads';

/** The FormScreen props of a listing form that has the fields `photos` and `location`. */
export const LISTING_FORM_PROPS = {
  fieldNames: { photoIds: 'photos', state: 'location', city: 'location' },
  errorMessages: {
    ...UPLOAD_ERROR_MESSAGES,
    contact_required: 'Add a phone number in Edit profile, so that people can reach you.',
  },
};

export function buildLocationSchema(requiredMessage) {
  return z.object({ state: z.string(), city: z.string() }, { message: requiredMessage });
}

export function toLocationValue({ state, city }) {
  return city ? { state, city } : null;
}
