import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '../../stores/preferences';
import { useSessionStore } from '../../stores/session';
import { savePushDevice } from './queries';

const permissionKey = ['pushPermission'];

/** 'granted', 'requestable' or 'blocked'. It is read again when the user returns from the phone's settings. */
export function usePushPermission() {
  const { pushService } = useServices();
  return useQuery({
    queryKey: permissionKey,
    queryFn: () => pushService.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  }).data;
}

export function usePushPermissionRequest() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  return async function requestPushPermission() {
    updatePreferences({ hasRequestedPushPermission: true });
    queryClient.setQueryData(permissionKey, await pushService.requestPermission());
  };
}

/** Returns a function to call after an action whose result arrives later. It prompts once per installation. */
export function usePushPermissionPrompt() {
  const { pushService } = useServices();
  const requestPushPermission = usePushPermissionRequest();
  return async function promptForPush() {
    if (usePreferencesStore.getState().hasRequestedPushPermission) return;
    if ((await pushService.getPermission()) === 'requestable') await requestPushPermission();
  };
}

/** Sends the token once per launch, because the platform can replace it. A failure is retried on reconnection. */
export function usePushRegistration() {
  const { pushService } = useServices();
  useQuery({
    queryKey: ['pushRegistration'],
    queryFn: async () => {
      const device = await pushService.register();
      await savePushDevice(device);
      return device;
    },
    enabled: usePushPermission() === 'granted',
    staleTime: 'static',
    meta: { isPersisted: false },
  });
}

/** Removes the account's pushes from a phone that someone else may use next, whatever ends the session. */
export function usePushRemoval() {
  const { pushService } = useServices();
  useEffect(
    () =>
      useSessionStore.subscribe(({ session }) => {
        // After a failure, the server still deletes the token when the session is revoked.
        if (!session) pushService.unregister().catch(() => null);
      }),
    [pushService],
  );
}
