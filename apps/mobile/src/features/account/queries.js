import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKey, apiClient, invalidateQueryRoots } from '../../api';
import { useLeaveOnSuccess } from '../../components/forms';
import { deleteUserDrafts } from '../../stores/drafts';
import { endSession, useUserId } from '../../stores/session';
import { signOut } from './pendingSignOuts';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const DEPENDENT_ROOT_KEYS = ['security', 'home', 'jobs', 'members', 'products', 'serviceProfiles', 'verifications'];

/** @returns {Promise<Schemas['SecurityStatus']>} */
function fetchSecurityStatus() {
  return apiClient.get('/me/security');
}

/** @returns {Promise<Schemas['LegalDocument']>} */
function fetchLegalDocument(documentName) {
  return apiClient.get(`/legal/${documentName}`);
}

/** @returns {Promise<void>} */
export function sendPasswordChangeCode() {
  return apiClient.post('/me/password/code');
}

/** @returns {Promise<void>} */
export function changePassword(body) {
  return apiClient.post('/me/password', body);
}

/** @returns {Promise<void>} */
export function sendEmailConfirmationCode() {
  return apiClient.post('/me/email-confirmation/code');
}

/** @returns {Promise<Schemas['Account']>} */
export function confirmEmail(body) {
  return apiClient.post('/me/email-confirmation', body);
}

/** @returns {Promise<void>} */
export function sendEmailChangeCodes(body) {
  return apiClient.post('/me/email/codes', body);
}

/** @returns {Promise<Schemas['Account']>} */
export function changeEmail(body) {
  return apiClient.post('/me/email', body);
}

/** @returns {Promise<void>} */
function signOutEverywhere() {
  return apiClient.post('/auth/sign-out-everywhere');
}

export function useSecurityStatusQuery() {
  return useQuery({ queryKey: ['security'], queryFn: fetchSecurityStatus });
}

export function useLegalDocumentQuery(documentName) {
  return useQuery({ queryKey: ['legal', documentName], queryFn: () => fetchLegalDocument(documentName) });
}

/** Saves a change to the account, refreshes everything that shows it, and goes back with `successMessage`. */
export function useAccountMutation(mutationFn, successMessage) {
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn,
    onSuccess: (account) => {
      if (account) queryClient.setQueryData(accountKey, account);
      else queryClient.invalidateQueries({ queryKey: accountKey });
      invalidateQueryRoots(queryClient, DEPENDENT_ROOT_KEYS);
    },
  });
  useLeaveOnSuccess(mutation, successMessage);
  return mutation;
}

function useEndSession() {
  const userId = useUserId();
  return () => {
    endSession();
    // The socket can report the revocation first, and that path keeps the drafts.
    deleteUserDrafts(userId);
  };
}

/** Signs this phone out even when the server cannot be reached. */
export function useSignOutMutation() {
  return useMutation({ mutationFn: signOut, onSettled: useEndSession() });
}

export function useSignOutEverywhereMutation() {
  return useMutation({ mutationFn: signOutEverywhere, onSuccess: useEndSession() });
}
