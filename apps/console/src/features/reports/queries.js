import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

export function useReportCasesQuery(filters) {
  return usePagedQuery({
    queryKey: ['reportCases'],
    params: filters,
    fetchPage: (params) => apiClient.get('/staff/reports', { params }),
  });
}

export function useReportCaseQuery(targetId) {
  return useQuery({ queryKey: ['reportCase', targetId], queryFn: () => apiClient.get(`/staff/reports/${targetId}`) });
}

/**
 * @param {string} targetId
 * @param {import('@ojaiki/shared/api-schema').components['schemas']['ReportCaseDecision']} decision
 */
export function decideReportCase(targetId, decision) {
  return apiClient.post(`/staff/reports/${targetId}/decision`, decision);
}
