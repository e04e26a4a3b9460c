import { create } from 'zustand';

import { deleteUserDrafts } from './drafts';

const STORAGE_KEY = 'session';

/** `session` is `{ token, userId }`, or null when signed out. */
export const useSessionStore = create(() => ({ session: null, hasExpired: false }));

export function useUserId() {
  return useSessionStore((state) => state.session?.userId);
}

export function startSession({ token, account }) {
  useSessionStore.setState({ session: { token, userId: account.id }, hasExpired: false });
}

export function endSession() {
  const { session } = useSessionStore.getState();
  useSessionStore.setState({ session: null, hasExpired: false });
  deleteUserDrafts(session?.userId);
}

/** Keeps the user's drafts, since they did not choose to leave. */
export function expireSession() {
  useSessionStore.setState({ session: null, hasExpired: true });
}

/** Restores the stored session, then stores each later change. */
export async function restoreSession(secureStore) {
  // Android cannot decrypt an entry after its keystore is reset; the user then signs in again.
  const storedSession = await secureStore.getItem(STORAGE_KEY).catch(() => null);
  useSessionStore.setState({ session: JSON.parse(storedSession) });
  useSessionStore.subscribe(({ session }) =>
    session ? secureStore.setItem(STORAGE_KEY, JSON.stringify(session)) : secureStore.deleteItem(STORAGE_KEY),
  );
}
