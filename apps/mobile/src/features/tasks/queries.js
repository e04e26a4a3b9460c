import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { findCachedItem, invalidateQueryRoots, useIdempotentMutation, usePagedQuery } from '../../api';
import * as api from './api';

const taskKeys = {
  lists: ['tasks', 'list'],
  totals: ['tasks', 'totals'],
  reservations: ['tasks', 'reservations'],
  detail: (campaignId) => ['tasks', 'detail', campaignId],
};
const submissionKeys = {
  lists: ['submissions', 'list'],
  detail: (submissionId) => ['submissions', 'detail', submissionId],
};

/** Options for a query whose response has signed photo URLs, which expire after ten minutes. */
export const SIGNED_PHOTO_OPTIONS = { refetchInterval: 5 * 60 * 1000, meta: { isPersisted: false } };

function useTaskInvalidation() {
  const queryClient = useQueryClient();
  return () => invalidateQueryRoots(queryClient, ['tasks', 'submissions', 'home']);
}

export function useTasksQuery(filters) {
  return usePagedQuery({
    queryKey: [...taskKeys.lists, filters],
    fetchPage: (cursor) => api.fetchTasks({ ...filters, cursor }),
  });
}

export function useOpenTaskTotalsQuery() {
  return useQuery({ queryKey: taskKeys.totals, queryFn: api.fetchOpenTaskTotals });
}

export function useReservationsQuery() {
  return useQuery({ queryKey: taskKeys.reservations, queryFn: api.fetchReservations });
}

/** `summary` is the row that the user pressed, which may be in no cached list. A link can set it to any string. */
export function useTaskQuery(campaignId, summary) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: taskKeys.detail(campaignId),
    queryFn: () => api.fetchTask(campaignId),
    placeholderData: () =>
      summary?.id === campaignId ? summary : findCachedItem(queryClient, taskKeys.lists, campaignId),
  });
}

// A refusal also means that the screen is out of date, so these mutations refetch after any outcome.
function useTaskMutation(mutationFn, options) {
  return useMutation({ mutationFn, onSettled: useTaskInvalidation(), ...options });
}

export function useReserveMutation(campaignId) {
  const queryClient = useQueryClient();
  return useTaskMutation(() => api.reserveSlot(campaignId), {
    onSuccess: (task) => queryClient.setQueryData(taskKeys.detail(campaignId), task),
  });
}

export function useReleaseMutation(campaignId) {
  return useTaskMutation(() => api.releaseReservation(campaignId));
}

export function useSubmitProofMutation(campaignId, { name, onCreated }) {
  const invalidateTasks = useTaskInvalidation();
  return useIdempotentMutation({
    name,
    send: (body, requestConfig) => api.submitProof(campaignId, body, requestConfig).finally(invalidateTasks),
    onCreated: (submissionId, submission) => {
      if (!submission) invalidateTasks();
      onCreated(submissionId);
    },
  });
}

export function useSubmissionsQuery(status) {
  return usePagedQuery({
    queryKey: [...submissionKeys.lists, status],
    fetchPage: (cursor) => api.fetchSubmissions({ status, cursor }),
  });
}

export function useSubmissionQuery(submissionId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: submissionKeys.detail(submissionId),
    queryFn: () => api.fetchSubmission(submissionId),
    placeholderData: () => findCachedItem(queryClient, submissionKeys.lists, submissionId),
    ...SIGNED_PHOTO_OPTIONS,
  });
}

export function useAcceptRejectionMutation(submissionId) {
  return useTaskMutation(() => api.acceptRejection(submissionId));
}

export function useDisputeMutation(submissionId) {
  return useTaskMutation((body) => api.openDispute(submissionId, body));
}
