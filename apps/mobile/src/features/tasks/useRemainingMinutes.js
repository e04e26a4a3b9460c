import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const TICK_INTERVAL_MS = 5000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** The minutes until `deadline`, rounded up and kept current. Zero once it has passed, or without one. */
export function useRemainingMinutes(deadline) {
  return useSyncExternalStore(subscribeToClock, () =>
    deadline ? Math.max(Math.ceil((Date.parse(deadline) - Date.now()) / MINUTE_MS), 0) : 0,
  );
}
