import { useQuery } from '@tanstack/react-query';

import { apiClient, usePagedQuery } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReferralSummary']>} */
function fetchReferralSummary() {
  return apiClient.get('/referrals/summary');
}

/** @returns {Promise<Schemas['Page_ReferralItem_']>} */
function fetchReferralPage(cursor) {
  return apiClient.get('/referrals', { params: { cursor } });
}

export function useReferralSummaryQuery() {
  return useQuery({ queryKey: ['referrals', 'summary'], queryFn: fetchReferralSummary });
}

export function useReferralsQuery() {
  return usePagedQuery({ queryKey: ['referrals', 'list'], fetchPage: fetchReferralPage });
}
