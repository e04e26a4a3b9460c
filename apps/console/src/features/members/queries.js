import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

export function useMembersQuery(filters) {
  return usePagedQuery({
    queryKey: ['members'],
    params: filters,
    fetchPage: (params) => apiClient.get('/staff/members', { params }),
  });
}

export function useMemberQuery(memberId) {
  return useQuery({ queryKey: ['member', memberId], queryFn: () => apiClient.get(`/staff/members/${memberId}`) });
}

export function useMemberListingsQuery(memberId) {
  return usePagedQuery({
    queryKey: ['memberListings', memberId],
    fetchPage: (params) => apiClient.get(`/staff/members/${memberId}/listings`, { params }),
  });
}

export function suspendMember(memberId, reason) {
  return apiClient.post(`/staff/members/${memberId}/suspend`, { reason });
}

export function restoreMember(memberId, reason) {
  return apiClient.post(`/staff/members/${memberId}/restore`, { reason });
}

export function clearWithdrawalSuspension(memberId, reason) {
  return apiClient.post(`/staff/members/${memberId}/clear-withdrawal-suspension`, { reason });
}

/** @returns {Promise<Schemas['ReturnedRemainder']>} */
export function returnRemainder(memberId, reason) {
  return apiClient.post(`/staff/members/${memberId}/return-remainder`, { reason });
}
