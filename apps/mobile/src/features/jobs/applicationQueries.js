import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, findCachedItem, useIdempotentMutation, usePagedQuery } from '../../api';
import { savedCvKey } from './cvQueries';
import { jobKeys } from './queries';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const applicationKeys = {
  all: ['applications'],
  mine: (status) => ['applications', 'mine', status],
  received: (jobId, status) => ['applications', 'received', jobId, status],
  detail: (applicationId) => ['applications', 'detail', applicationId],
};

/** @returns {Promise<Schemas['Page_ApplicationSummary_']>} */
function fetchOwnApplications(params) {
  return apiClient.get('/applications', { params });
}

/** @returns {Promise<Schemas['Page_ReceivedApplication_']>} */
function fetchApplicants(jobId, params) {
  return apiClient.get(`/jobs/${jobId}/applications`, { params });
}

/** @returns {Promise<Schemas['ApplicationDetail']>} */
function fetchApplication(applicationId) {
  return apiClient.get(`/applications/${applicationId}`);
}

/** @returns {Promise<Schemas['ApplicationSummary']>} */
function createApplication(jobId, fields, requestConfig) {
  return apiClient.post(`/jobs/${jobId}/applications`, fields, requestConfig);
}

/** @returns {Promise<void>} */
function markApplicationViewed(applicationId) {
  return apiClient.put(`/applications/${applicationId}/viewed`);
}

/** @returns {Promise<void>} */
function decideApplication(applicationId, status) {
  return apiClient.put(`/applications/${applicationId}/status`, { status });
}

export function useOwnApplicationsQuery(status) {
  return usePagedQuery({
    queryKey: applicationKeys.mine(status),
    fetchPage: (cursor) => fetchOwnApplications({ status, cursor }),
  });
}

export function useApplicantsQuery(jobId, status) {
  return usePagedQuery({
    queryKey: applicationKeys.received(jobId, status),
    fetchPage: (cursor) => fetchApplicants(jobId, { status, cursor }),
  });
}

/** Starts from the cached list row, which has no contact details. An applicant's own row has no letter or CV either. */
export function useApplicationQuery(applicationId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: applicationKeys.detail(applicationId),
    queryFn: () => fetchApplication(applicationId),
    placeholderData: () => findCachedItem(queryClient, applicationKeys.all, applicationId),
  });
}

function useInvalidateApplications(...otherKeys) {
  const queryClient = useQueryClient();
  return () =>
    Promise.all([applicationKeys.all, ...otherKeys].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useApplyMutation(jobId, { onCreated }) {
  const invalidateApplications = useInvalidateApplications(jobKeys.detail(jobId), savedCvKey);
  return useIdempotentMutation({
    name: `application:${jobId}`,
    send: (fields, requestConfig) => createApplication(jobId, fields, requestConfig),
    onCreated: () => {
      invalidateApplications();
      onCreated();
    },
  });
}

export function useMarkViewedMutation() {
  return useMutation({ mutationFn: markApplicationViewed, onSuccess: useInvalidateApplications(jobKeys.mine) });
}

export function useDecideApplicationMutation(applicationId) {
  return useMutation({
    mutationFn: (status) => decideApplication(applicationId, status),
    onSuccess: useInvalidateApplications(jobKeys.mine),
  });
}
