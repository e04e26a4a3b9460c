import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']['Account']} Account */

export const accountKey = ['account'];

/** @returns {Promise<Account>} */
function fetchAccount() {
  return apiClient.get('/me');
}

/** @returns {Promise<Account>} */
export function replaceProfile(body) {
  return apiClient.put('/me/profile', body);
}

export function useAccountQuery() {
  // The cache is updated by Home's response and by each mutation of the account.
  return useQuery({ queryKey: accountKey, queryFn: fetchAccount, staleTime: Infinity, meta: { isPinned: true } });
}

/**
 * The signed-in navigator renders only once the account is loaded.
 * @returns {Account}
 */
export function useAccount() {
  return useAccountQuery().data;
}
