import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKey, apiClient, showErrorToast, usePagedQuery } from '../../api';
import { endSession } from '../../stores/session';
import { showToast } from '../../stores/toast';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const REPORT_ERROR_MESSAGES = { rate_limited: 'You’ve reached today’s limit for reports. Try again tomorrow.' };

// A block changes every list of listings and people, and neither the account nor the reference data.
function invalidateUnpinnedQueries(queryClient) {
  queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isPinned });
}

export function useReportMutation() {
  return useMutation({
    /** @param {Schemas['ReportCreate']} body */
    mutationFn: (body) => apiClient.post('/reports', body),
    onSuccess: () => showToast({ message: 'Thanks for reporting. Our team will review it.' }),
    onError: (error) => showErrorToast(error, REPORT_ERROR_MESSAGES),
  });
}

export function useBlockedMembersQuery() {
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor) => apiClient.get('/blocks', { params: { cursor } }),
  });
}

/** Takes `{ id, name }`. */
export function useUnblockMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (member) => apiClient.delete(`/blocks/${member.id}`),
    onSuccess: (_, member) => {
      invalidateUnpinnedQueries(queryClient);
      showToast({ message: `${member.name} is unblocked.` });
    },
    onError: (error) => showErrorToast(error),
  });
}

/** Takes `{ id, name }`, and offers Undo. */
export function useBlockMutation() {
  const queryClient = useQueryClient();
  const unblockMutation = useUnblockMutation();
  return useMutation({
    mutationFn: (member) => apiClient.put(`/blocks/${member.id}`),
    onSuccess: (_, member) => {
      invalidateUnpinnedQueries(queryClient);
      const action = { label: 'Undo', onPress: () => unblockMutation.mutate(member) };
      showToast({ message: `${member.name} is blocked.`, action });
    },
    onError: (error) => showErrorToast(error),
  });
}

/** @returns {Promise<Schemas['VerificationState']>} */
function fetchVerification(profileId) {
  return profileId ? apiClient.get(`/verifications/listings/${profileId}`) : apiClient.get('/verifications/identity');
}

/** The verification of the listing `profileId`, or of the user's identity for null. */
export function useVerificationQuery(profileId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['verifications', profileId],
    queryFn: async () => {
      const verification = await fetchVerification(profileId);
      const isIdentityVerified = verification.status === 'verified';
      if (!profileId) queryClient.setQueryData(accountKey, (account) => ({ ...account, isIdentityVerified }));
      return verification;
    },
    staleTime: 0,
  });
}

export function useVerificationMutation({ profileId, onRequested }) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {Schemas['IdentityVerificationCreate'] | Schemas['ListingVerificationCreate']} body */
    mutationFn: (body) =>
      profileId
        ? apiClient.post(`/verifications/listings/${profileId}`, body)
        : apiClient.post('/verifications/identity', body),
    onSuccess: (verification) => {
      onRequested();
      queryClient.setQueryData(['verifications', profileId], verification);
    },
    // Also after a failure, whose request the server may have received.
    onSettled: () => invalidateUnpinnedQueries(queryClient),
  });
}

/** @returns {Promise<Schemas['DeletionSummary']>} */
function fetchDeletionSummary() {
  return apiClient.get('/me/deletion-summary');
}

export function useDeletionSummaryQuery() {
  // Under 'wallet', so that a withdrawal refreshes it.
  return useQuery({
    queryKey: ['wallet', 'deletionSummary'],
    queryFn: fetchDeletionSummary,
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteAccountMutation() {
  return useMutation({
    mutationFn: () => apiClient.delete('/me'),
    onSuccess: () => {
      endSession();
      showToast({ message: 'Your account is deleted.' });
    },
  });
}

export function useExportMutation(files) {
  return useMutation({
    mutationFn: async () => {
      const text = JSON.stringify(await apiClient.get('/me/export'), null, 2);
      await files.shareTextFile({ text, name: 'ojaiki-data.json', mimeType: 'application/json' });
    },
  });
}
