import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient, usePagedQuery } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const alertsKey = ['jobAlerts'];

/** @returns {Promise<Schemas['Page_JobAlertItem_']>} */
function fetchAlerts(cursor) {
  return apiClient.get('/job-alerts', { params: { cursor } });
}

/** @returns {Promise<Schemas['JobAlertItem']>} */
function saveAlert(alertId, filters) {
  return alertId ? apiClient.put(`/job-alerts/${alertId}`, filters) : apiClient.post('/job-alerts', filters);
}

/** @returns {Promise<void>} */
function deleteAlert(alertId) {
  return apiClient.delete(`/job-alerts/${alertId}`);
}

export function useAlertsQuery() {
  return usePagedQuery({ queryKey: alertsKey, fetchPage: fetchAlerts });
}

function useAlertMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey: alertsKey }) });
}

/** Creates an alert, or replaces the filters of `alertId`. */
export function useSaveAlertMutation(alertId) {
  return useAlertMutation((filters) => saveAlert(alertId, filters));
}

export function useDeleteAlertMutation(alertId) {
  return useAlertMutation(() => deleteAlert(alertId));
}
