import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { invalidateQueryRoots } from '../../../api';
import { useServices } from '../../../services/ServicesContext';
import { useUserId } from '../../../stores/session';
import { usePushRegistration, usePushRemoval } from '../push';
import { QUERY_ROOTS_BY_EVENT } from '../refresh';
import { useOpenNotification } from '../useOpenNotification';
import { useRealtime } from '../useRealtime';

/** Connects the signed-in app to the socket and to pushes. It must be mounted inside the navigator. */
export function NotificationListeners() {
  const { pushService } = useServices();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const openNotification = useOpenNotification();
  useRealtime();
  usePushRegistration();
  usePushRemoval();

  const handlePush = useEffectEvent(({ data, isOpened }) => {
    // The phone's notification tray can still hold a push for an earlier account.
    if (data?.userId !== userId) return;
    if (isOpened) openNotification(data);
    else invalidateQueryRoots(queryClient, QUERY_ROOTS_BY_EVENT.notification);
  });
  useEffect(() => pushService.onMessage((message) => handlePush(message)), [pushService]);

  return null;
}
