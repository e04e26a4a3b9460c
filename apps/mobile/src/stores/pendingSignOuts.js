import { create } from 'zustand';

const STORAGE_KEY = 'pending-sign-outs';

/** The tokens of sessions that ended on this phone but not yet on the server. They are used only to sign out. */
export const usePendingSignOutsStore = create(() => ({ tokens: [] }));

export function addPendingSignOut(token) {
  usePendingSignOutsStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removePendingSignOut(token) {
  usePendingSignOutsStore.setState(({ tokens }) => ({ tokens: tokens.filter((otherToken) => otherToken !== token) }));
}

/** Restores the stored tokens, then stores each later change. */
export async function restorePendingSignOuts(secureStore) {
  // Android cannot decrypt an entry after its keystore is reset.
  const storedTokens = await secureStore.getItem(STORAGE_KEY).catch(() => null);
  usePendingSignOutsStore.setState({ tokens: JSON.parse(storedTokens) ?? [] });
  usePendingSignOutsStore.subscribe(({ tokens }) =>
    tokens.length > 0 ? secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens)) : secureStore.deleteItem(STORAGE_KEY),
  );
}
