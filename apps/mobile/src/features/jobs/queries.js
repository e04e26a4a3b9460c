import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, findCachedItem, useIdempotentMutation, usePagedQuery } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

export const jobKeys = {
  all: ['jobs'],
  searches: ['jobs', 'search'],
  search: (filters) => ['jobs', 'search', filters],
  mine: ['jobs', 'mine'],
  detail: (jobId) => ['jobs', 'detail', jobId],
};

/** @returns {Promise<Schemas['SearchPage_JobSummary_']>} */
function fetchJobs(params) {
  return apiClient.get('/jobs', { params });
}

/** @returns {Promise<Schemas['Page_PostedJob_']>} */
function fetchPostedJobs(cursor) {
  return apiClient.get('/jobs/mine', { params: { cursor } });
}

/** @returns {Promise<Schemas['JobDetail']>} */
function fetchJob(jobId) {
  return apiClient.get(`/jobs/${jobId}`);
}

/** @returns {Promise<Schemas['JobDetail']>} */
function createJob(fields, requestConfig) {
  return apiClient.post('/jobs', fields, requestConfig);
}

/** @returns {Promise<Schemas['JobDetail']>} */
function updateJob(jobId, fields) {
  return apiClient.put(`/jobs/${jobId}`, fields);
}

/** @returns {Promise<Schemas['JobDetail']>} */
function closeJob(jobId) {
  return apiClient.post(`/jobs/${jobId}/close`);
}

/** `filters` holds only the parameters that are set. */
export function useJobsQuery(filters) {
  return usePagedQuery({
    queryKey: jobKeys.search(filters),
    fetchPage: (cursor) => fetchJobs({ ...filters, cursor }),
    meta: { isPersisted: !filters.query, isPinned: Object.keys(filters).length === 0 },
  });
}

export function usePostedJobsQuery() {
  return usePagedQuery({ queryKey: jobKeys.mine, fetchPage: fetchPostedJobs });
}

/** Starts from the job's cached list row, which has only the start of the description, and no poster or application. */
export function useJobQuery(jobId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: jobKeys.detail(jobId),
    queryFn: () => fetchJob(jobId),
    placeholderData: () => findCachedItem(queryClient, jobKeys.all, jobId),
  });
}

function useStoreJob() {
  const queryClient = useQueryClient();
  return (job) => {
    queryClient.invalidateQueries({ queryKey: jobKeys.searches });
    queryClient.invalidateQueries({ queryKey: jobKeys.mine });
    if (job) queryClient.setQueryData(jobKeys.detail(job.id), job);
  };
}

export function useCreateJobMutation({ name, onCreated }) {
  const storeJob = useStoreJob();
  return useIdempotentMutation({
    name,
    send: createJob,
    onCreated: (jobId, job) => {
      storeJob(job);
      onCreated(jobId);
    },
  });
}

export function useUpdateJobMutation(jobId) {
  return useMutation({ mutationFn: (fields) => updateJob(jobId, fields), onSuccess: useStoreJob() });
}

export function useCloseJobMutation(jobId) {
  return useMutation({ mutationFn: () => closeJob(jobId), onSuccess: useStoreJob() });
}
