import { apiClient } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TargetPreview']>} */
export function previewTarget(targetUrl) {
  return apiClient.post('/campaigns/target-preview', { targetUrl });
}

/**
 * @param {Schemas['CampaignCreate']} body
 * @returns {Promise<Schemas['CampaignDetail']>}
 */
export function createCampaign(body, requestConfig) {
  return apiClient.post('/campaigns', body, requestConfig);
}

/** @returns {Promise<Schemas['Page_CampaignSummary_']>} */
export function fetchCampaigns(params) {
  return apiClient.get('/campaigns', { params });
}

/** @returns {Promise<Schemas['CampaignDetail']>} */
export function fetchCampaign(campaignId) {
  return apiClient.get(`/campaigns/${campaignId}`);
}

/** @returns {Promise<Schemas['CampaignDetail']>} */
export function pauseCampaign(campaignId) {
  return apiClient.post(`/campaigns/${campaignId}/pause`);
}

/** @returns {Promise<Schemas['CampaignDetail']>} */
export function resumeCampaign(campaignId) {
  return apiClient.post(`/campaigns/${campaignId}/resume`);
}

/** @returns {Promise<Schemas['CampaignDetail']>} */
export function cancelCampaign(campaignId, expectedRefundKobo) {
  return apiClient.post(`/campaigns/${campaignId}/cancel`, { expectedRefundKobo });
}

/** @returns {Promise<Schemas['Page_ProofForReview_']>} */
export function fetchProofs(campaignId, params) {
  return apiClient.get(`/campaigns/${campaignId}/proofs`, { params });
}

/** @returns {Promise<void>} */
export function approveSubmission(submissionId) {
  return apiClient.post(`/submissions/${submissionId}/approve`);
}

/** @returns {Promise<Schemas['BatchApprovalResult']>} */
export function approveSubmissions(campaignId, submissionIds) {
  return apiClient.post(`/campaigns/${campaignId}/approvals`, { submissionIds });
}

/** @returns {Promise<void>} */
export function rejectSubmission(submissionId, reason) {
  return apiClient.post(`/submissions/${submissionId}/reject`, { reason });
}
