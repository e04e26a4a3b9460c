import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

export function useVerificationCasesQuery(kind) {
  return usePagedQuery({
    queryKey: ['verificationCases'],
    params: { kind },
    fetchPage: (params) => apiClient.get('/staff/verifications', { params }),
  });
}

export function useVerificationCaseQuery(requestId) {
  return useQuery({
    queryKey: ['verificationCase', requestId],
    queryFn: () => apiClient.get(`/staff/verifications/${requestId}`),
  });
}

/**
 * @param {string} requestId
 * @param {import('@ojaiki/shared/api-schema').components['schemas']['VerificationDecision']} decision
 */
export function decideVerification(requestId, decision) {
  return apiClient.post(`/staff/verifications/${requestId}/decision`, decision);
}
