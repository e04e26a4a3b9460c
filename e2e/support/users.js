import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { callApi } from './api.js';

export const LOGINS = JSON.parse(readFileSync(new URL('../../dev/logins.json', import.meta.url), 'utf8'));
export const PASSWORD = 'correct horse 9';

export function generateEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates an account through the API, and returns it with its `token`. */
export async function signUpUser(fields = {}) {
  const { accounts } = await callApi(null, 'GET', '/reference-data');
  const { token, account } = await callApi(null, 'POST', '/auth/sign-up', {
    name: 'Ada Example',
    email: generateEmail(),
    password: PASSWORD,
    dateOfBirth: '1995-05-17',
    termsVersion: accounts.termsVersion,
    deviceId: randomUUID(),
    ...fields,
  });
  return { ...account, token };
}

/** `role` is a key of dev/logins.json. */
export async function signInSeedUser(role) {
  const { email, password } = LOGINS[role];
  const { token, account } = await callApi(null, 'POST', '/auth/sign-in', { email, password, deviceId: randomUUID() });
  return { ...account, token };
}
