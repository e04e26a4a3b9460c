import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';

import { invalidateQueryRoots, useIsOnline } from '../../api';
import { useServices } from '../../services/ServicesContext';
import { useSessionStore } from '../../stores/session';
import { markQueriesStale, QUERY_ROOTS_BY_EVENT } from './refresh';

const POLL_INTERVAL_MS = 15_000;
// One approval emits all three events, which then share one refetch.
const EVENT_BATCH_DELAY_MS = 200;
const MAX_RECONNECTION_DELAY_MS = 30_000;
// The task feed is the largest of these responses, and has its own pull-to-refresh.
const POLLED_QUERY_ROOTS = Object.values(QUERY_ROOTS_BY_EVENT)
  .flat()
  .filter((queryRoot) => queryRoot !== 'tasks');

const subscribeToForeground = (listener) => focusManager.subscribe(listener);
const getIsForeground = () => focusManager.isFocused();

function connectRealtime({ apiUrl, token, queryClient, isResuming }) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    forceNew: true,
  });
  let hasMissedEvents = isResuming;
  let pendingEventNames = [];
  let batchTimeout = null;

  function flushEvents() {
    if (pendingEventNames.includes('notification')) markQueriesStale(queryClient);
    invalidateQueryRoots(
      queryClient,
      pendingEventNames.flatMap((eventName) => QUERY_ROOTS_BY_EVENT[eventName]),
    );
    pendingEventNames = [];
    batchTimeout = null;
  }

  function queueEvent(eventName) {
    pendingEventNames.push(eventName);
    batchTimeout ??= setTimeout(flushEvents, EVENT_BATCH_DELAY_MS);
  }

  const eventNames = Object.keys(QUERY_ROOTS_BY_EVENT);
  eventNames.forEach((eventName) => socket.on(eventName, () => queueEvent(eventName)));
  // On the first connection of a launch, the screens have only just fetched, and the server replays recent events.
  socket.on('connect', () => hasMissedEvents && eventNames.forEach(queueEvent));
  socket.on('connect_error', () => (hasMissedEvents = true));
  socket.on('disconnect', (reason) => {
    hasMissedEvents = true;
    // The server disconnects a revoked session. The refetch is then refused, which signs the user out.
    if (reason === 'io server disconnect') invalidateQueryRoots(queryClient, ['account']);
  });
  const pollInterval = setInterval(
    () => socket.connected || invalidateQueryRoots(queryClient, POLLED_QUERY_ROOTS),
    POLL_INTERVAL_MS,
  );

  return function disconnectRealtime() {
    clearInterval(pollInterval);
    clearTimeout(batchTimeout);
    socket.disconnect();
  };
}

/** Refetches on each server event, and polls while the socket is down. It does neither in the background or offline. */
export function useRealtime() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(subscribeToForeground, getIsForeground);
  const hasConnectedRef = useRef(false);

  useEffect(() => {
    if (!token || !isOnline || !isForeground) return undefined;
    const isResuming = hasConnectedRef.current;
    hasConnectedRef.current = true;
    return connectRealtime({ apiUrl, token, queryClient, isResuming });
  }, [apiUrl, token, queryClient, isOnline, isForeground]);
}
