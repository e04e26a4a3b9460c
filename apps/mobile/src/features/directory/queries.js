import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, findCachedItem, showErrorToast, usePagedQuery } from '../../api';
import { memberKeys } from '../members';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const profileKeys = {
  all: ['serviceProfiles'],
  list: (params) => ['serviceProfiles', 'list', params],
  own: ['serviceProfiles', 'own'],
  detail: (profileId) => ['serviceProfiles', 'detail', profileId],
};

/** @returns {Promise<Schemas['SearchPage_ServiceProfileSummary_']>} */
function fetchProfiles(params) {
  return apiClient.get('/service-profiles', { params });
}

/** @returns {Promise<Schemas['ServiceProfileDetail']>} */
function fetchProfile(profileId) {
  return apiClient.get(`/service-profiles/${profileId}`);
}

/** @returns {Promise<Schemas['OwnServiceProfile'][]>} */
function fetchOwnProfiles() {
  return apiClient.get('/service-profiles/mine');
}

/**
 * @param {Schemas['ServiceProfileFields']} body
 * @returns {Promise<Schemas['ServiceProfileDetail']>}
 */
export function saveProfile(kind, body) {
  return apiClient.put(`/service-profiles/mine/${kind}`, body);
}

/** @returns {Promise<void>} */
function setProfilePaused(kind, isPaused) {
  return apiClient.put(`/service-profiles/mine/${kind}/pause`, { isPaused });
}

export function useProfilesQuery(params) {
  return usePagedQuery({
    queryKey: profileKeys.list(params),
    fetchPage: (cursor) => fetchProfiles({ ...params, cursor }),
    meta: { isPersisted: !params.query },
  });
}

export function useProfileQuery(profileId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: profileKeys.detail(profileId),
    queryFn: () => fetchProfile(profileId),
    placeholderData: () =>
      queryClient.getQueryData(profileKeys.own)?.find(({ id }) => id === profileId) ??
      findCachedItem(queryClient, profileKeys.all, profileId),
  });
}

export function useOwnProfilesQuery() {
  return useQuery({ queryKey: profileKeys.own, queryFn: fetchOwnProfiles });
}

/** Returns a function that resolves once the profiles on screen show the user's change. */
export function useRefreshProfiles() {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({ queryKey: memberKeys.all });
    return queryClient.invalidateQueries({ queryKey: profileKeys.all });
  };
}

/** Takes `isPaused`. */
export function usePauseProfileMutation(kind) {
  const refreshProfiles = useRefreshProfiles();
  return useMutation({
    mutationFn: (isPaused) => setProfilePaused(kind, isPaused),
    onSuccess: refreshProfiles,
    onError: (error) => showErrorToast(error),
  });
}
