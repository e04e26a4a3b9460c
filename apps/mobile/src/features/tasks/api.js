import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_TaskSummary_']>} */
export function fetchTasks(params) {
  return apiClient.get('/tasks', { params });
}

/** @returns {Promise<Schemas['OpenTaskTotals']>} */
export function fetchOpenTaskTotals() {
  return apiClient.get('/tasks/totals');
}

/** @returns {Promise<Schemas['Reservation'][]>} */
export function fetchReservations() {
  return apiClient.get('/tasks/reservations');
}

/** @returns {Promise<Schemas['TaskDetail']>} */
export function fetchTask(campaignId) {
  return apiClient.get(`/tasks/${campaignId}`);
}

/** @returns {Promise<Schemas['TaskDetail']>} */
export function reserveSlot(campaignId) {
  return apiClient.put(`/tasks/${campaignId}/reservation`);
}

/** @returns {Promise<void>} */
export function releaseReservation(campaignId) {
  return apiClient.delete(`/tasks/${campaignId}/reservation`);
}

/**
 * @param {Schemas['ProofCreate']} body
 * @returns {Promise<Schemas['SubmissionSummary']>}
 */
export function submitProof(campaignId, body, requestConfig) {
  return apiClient.post(`/tasks/${campaignId}/submissions`, body, requestConfig);
}

/** @returns {Promise<Schemas['Page_SubmissionSummary_']>} */
export function fetchSubmissions(params) {
  return apiClient.get('/submissions', { params });
}

/** @returns {Promise<Schemas['SubmissionDetail']>} */
export function fetchSubmission(submissionId) {
  return apiClient.get(`/submissions/${submissionId}`);
}

/** @returns {Promise<void>} */
export function acceptRejection(submissionId) {
  return apiClient.post(`/submissions/${submissionId}/accept`);
}

/**
 * @param {Schemas['DisputeCreate']} body
 * @returns {Promise<void>}
 */
export function openDispute(submissionId, body) {
  return apiClient.post(`/submissions/${submissionId}/dispute`, body);
}
