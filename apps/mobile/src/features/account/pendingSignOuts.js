import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient, useIsOnline } from '../../api';
import { addPendingSignOut, removePendingSignOut, usePendingSignOutsStore } from '../../stores/pendingSignOuts';
import { useSessionStore } from '../../stores/session';

const SIGN_OUT_TIMEOUT_MS = 5000;
// A phone reports a connection that carries no data as online, and sends no event when the data returns.
export const SIGN_OUT_RETRY_INTERVAL_MS = 30_000;

/** Resolves with whether the session of `token` has ended on the server, which a 401 also means. */
async function revokeSession(token, options) {
  try {
    await apiClient.post('/auth/sign-out', undefined, { ...options, headers: { Authorization: `Bearer ${token}` } });
    return true;
  } catch (error) {
    return error.status === 401;
  }
}

/** Revokes the current session, or leaves that to `usePendingSignOutDelivery` if the request fails. */
export async function signOut() {
  const { token } = useSessionStore.getState().session;
  if (!(await revokeSession(token, { timeout: SIGN_OUT_TIMEOUT_MS }))) addPendingSignOut(token);
}

async function sendPendingSignOuts() {
  for (const token of usePendingSignOutsStore.getState().tokens) {
    if (await revokeSession(token)) removePendingSignOut(token);
  }
}

/** Sends each failed sign-out until the server revokes its session, and so stops its pushes. */
export function usePendingSignOutDelivery() {
  const hasPendingSignOut = usePendingSignOutsStore((state) => state.tokens.length > 0);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!hasPendingSignOut || !isOnline) return undefined;
    sendPendingSignOuts();
    const intervalId = setInterval(sendPendingSignOuts, SIGN_OUT_RETRY_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && sendPendingSignOuts());
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [hasPendingSignOut, isOnline]);
}
