import { useMutation } from '@tanstack/react-query';

import { apiClient, useReferenceDataQuery } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { startSession } from '../../stores/session';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SessionGrant']>} */
export function signUp(body) {
  return apiClient.post('/auth/sign-up', body);
}

/** @returns {Promise<Schemas['SessionGrant']>} */
export function signIn(body) {
  return apiClient.post('/auth/sign-in', body);
}

/** @returns {Promise<void>} */
export function requestPasswordReset(email) {
  return apiClient.post('/auth/password-reset/code', { email });
}

/** @returns {Promise<Schemas['SessionGrant']>} */
export function resetPassword(body) {
  return apiClient.post('/auth/password-reset', body);
}

/** @returns {Promise<Schemas['GoogleSignInResult']>} */
export function signInWithGoogle(body) {
  return apiClient.post('/auth/google/sign-in', body);
}

/** @returns {Promise<Schemas['SessionGrant']>} */
export function signUpWithGoogle(body) {
  return apiClient.post('/auth/google/sign-up', body);
}

/** @returns {Promise<void>} */
export function sendGoogleLinkCode(idToken) {
  return apiClient.post('/auth/google/link/code', { idToken });
}

/** @returns {Promise<Schemas['SessionGrant']>} */
export function linkGoogle(body) {
  return apiClient.post('/auth/google/link', body);
}

/** Calls `requestSession` with this phone's device id added to the body, then signs in. */
export function useSessionMutation(requestSession, options) {
  const { getDeviceId } = useServices();
  return useMutation({
    // iOS has no device id until the phone is first unlocked after a restart.
    mutationFn: async (body) => requestSession({ ...body, deviceId: (await getDeviceId()) ?? undefined }),
    onSuccess: startSession,
    ...options,
  });
}

export function useRegistrationMutation(register) {
  const { data, refetch } = useReferenceDataQuery();
  return useSessionMutation(
    ({ hasAcceptedTerms, ...body }) => register({ ...body, termsVersion: data.accounts.termsVersion }),
    { onError: (error) => error.code === 'terms_outdated' && refetch() },
  );
}
