import { apiClient } from '../../api/client';
import { usePagedQuery } from '../../api/usePagedQuery';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

export function usePaymentsQuery() {
  return usePagedQuery({ queryKey: ['payments'], fetchPage: (params) => apiClient.get('/staff/payments', { params }) });
}

export function useWithdrawalSuspensionsQuery() {
  return usePagedQuery({
    queryKey: ['withdrawalSuspensions'],
    fetchPage: (params) => apiClient.get('/staff/withdrawal-suspensions', { params }),
  });
}

/** @returns {Promise<Schemas['PaymentCheckResult']>} */
export function verifyPayment(paymentId, reason) {
  return apiClient.post(`/staff/payments/${paymentId}/verify`, { reason });
}

export function dismissPayment(paymentId, reason) {
  return apiClient.post(`/staff/payments/${paymentId}/dismiss`, { reason });
}
