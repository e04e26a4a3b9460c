import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

export function useAuditLogQuery(filters) {
  return usePagedQuery({
    queryKey: ['auditLog'],
    params: filters,
    fetchPage: (params) => apiClient.get('/staff/audit-log', { params }),
  });
}

export function useLedgerAuditQuery() {
  return useQuery({ queryKey: ['ledgerAudit'], queryFn: () => apiClient.get('/staff/ledger-audit') });
}
