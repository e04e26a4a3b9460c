import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient, showErrorToast, updateCachedItems, usePagedQuery } from '../../api';

/** @typedef {import('@ojaiki/shared/api-schema').components['schemas']} Schemas */

const inboxKey = ['notifications'];
const preferencesKey = ['pushPreferences'];

/** @returns {Promise<Schemas['Page_InboxItem_']>} */
function fetchInboxPage(cursor) {
  return apiClient.get('/notifications', { params: { cursor } });
}

function markRead(notificationId) {
  return notificationId
    ? apiClient.post(`/notifications/${notificationId}/read`)
    : apiClient.post('/notifications/read');
}

/** @returns {Promise<Schemas['PushPreference'][]>} */
function fetchPushPreferences() {
  return apiClient.get('/push/preferences');
}

/** @param {Schemas['PushPreference']} preference */
function savePushPreference({ category, isEnabled }) {
  return apiClient.put(`/push/preferences/${category}`, { isEnabled });
}

/** @param {Schemas['PushDeviceRegistration']} device */
export function savePushDevice(device) {
  return apiClient.put('/push/device', device);
}

export function useInboxQuery() {
  return usePagedQuery({ queryKey: inboxKey, fetchPage: fetchInboxPage });
}

/** `mutate(notificationId)` marks one notification as read, and `mutate(null)` marks them all. */
export function useMarkReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess: (_response, notificationId) => {
      const readAt = new Date().toISOString();
      updateCachedItems(queryClient, inboxKey, (items) =>
        items.map((item) => (notificationId && item.id !== notificationId ? item : { ...item, readAt })),
      );
      // Writing to the cache marks it as fresh, though it may lack the notification that was just pushed.
      queryClient.invalidateQueries({ queryKey: inboxKey, refetchType: 'none' });
      queryClient.invalidateQueries({ queryKey: ['home'] });
    },
  });
}

export function usePushPreferencesQuery() {
  return useQuery({ queryKey: preferencesKey, queryFn: fetchPushPreferences });
}

export function usePushPreferenceMutation() {
  const queryClient = useQueryClient();

  function setCachedPreference(preference) {
    queryClient.setQueryData(preferencesKey, (preferences) =>
      preferences.map((current) => (current.category === preference.category ? preference : current)),
    );
  }

  return useMutation({
    mutationFn: savePushPreference,
    // Requests in one scope run in order, so the last of several quick toggles is the one stored.
    scope: { id: 'pushPreferences' },
    onMutate: async (preference) => {
      await queryClient.cancelQueries({ queryKey: preferencesKey });
      setCachedPreference(preference);
    },
    onError: (error, preference) => {
      setCachedPreference({ ...preference, isEnabled: !preference.isEnabled });
      showErrorToast(error);
    },
  });
}
