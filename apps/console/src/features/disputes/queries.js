import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

export function useDisputesQuery() {
  return usePagedQuery({ queryKey: ['disputes'], fetchPage: (params) => apiClient.get('/staff/disputes', { params }) });
}

export function useDisputeQuery(disputeId) {
  return useQuery({ queryKey: ['dispute', disputeId], queryFn: () => apiClient.get(`/staff/disputes/${disputeId}`) });
}

/**
 * @param {string} disputeId
 * @param {import('@ojaiki/shared/api-schema').components['schemas']['DisputeDecision']} decision
 */
export function decideDispute(disputeId, decision) {
  return apiClient.post(`/staff/disputes/${disputeId}/decision`, decision);
}
