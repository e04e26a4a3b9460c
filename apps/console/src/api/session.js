import { useSyncExternalStore } from 'react';

import { queryClient } from './queryClient';

// sessionStorage is cleared when the tab closes, so a shared computer keeps no staff token.
const STORAGE_KEY = 'ojaiki.staffToken';
const listeners = new Set();

export function getToken() {
  return sessionStorage.getItem(STORAGE_KEY);
}

export function startSession(token) {
  sessionStorage.setItem(STORAGE_KEY, token);
  notifyListeners();
}

export function endSession() {
  sessionStorage.removeItem(STORAGE_KEY);
  notifyListeners();
  queryClient.clear();
}

export function useIsSignedIn() {
  return useSyncExternalStore(addListener, getToken) !== null;
}

function addListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function notifyListeners() {
  listeners.forEach((listener) => listener());
}
