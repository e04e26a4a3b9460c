import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener) => onlineManager.subscribe(listener);
const getOnlineState = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
