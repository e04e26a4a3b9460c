import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

export function useTransactionsQuery(filters) {
  return usePagedQuery({
    queryKey: ['transactions'],
    params: filters,
    fetchPage: (params) => apiClient.get('/staff/transactions', { params }),
  });
}
