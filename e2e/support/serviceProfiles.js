import { callApi } from './api.js';
import { purchaseMembership } from './membership.js';
import { generateTitle, publishPhoneNumber } from './products.js';

/** Makes `owner` a member with a phone number, lists them as an artisan under a unique name, and returns the listing. */
export async function listArtisan(owner, fields) {
  await purchaseMembership(owner);
  await publishPhoneNumber(owner);
  return callApi(owner, 'PUT', '/service-profiles/mine/artisan', {
    title: generateTitle('Clear Flow'),
    trade: 'Plumber',
    skills: ['Leak repair', 'Pumps'],
    experienceYears: 6,
    rateText: '',
    bio: '',
    photoIds: [],
    state: 'Lagos',
    city: 'Ikeja',
    ...fields,
  });
}
