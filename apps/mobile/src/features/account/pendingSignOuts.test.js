import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, installFakeApi, NETWORK_ERROR, pressButtons, renderScreen } from '../../../test';
import { addPendingSignOut, restorePendingSignOuts, usePendingSignOutsStore } from '../../stores/pendingSignOuts';
import { useSessionStore } from '../../stores/session';
import { SIGN_OUT_RETRY_INTERVAL_MS, usePendingSignOutDelivery } from './pendingSignOuts';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';

const getPendingTokens = () => usePendingSignOutsStore.getState().tokens;

function createSecureStore() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    deleteItem: async (key) => items.delete(key),
  };
}

/** Mounts the delivery with one pending sign-out, and returns a function that lists the headers it has sent. */
async function renderDelivery(response = '') {
  const getRequests = installFakeApi({ [SIGN_OUT_ROUTE]: response });
  addPendingSignOut('old-token');
  renderHook(usePendingSignOutDelivery);
  await act(async () => {});
  return () => getRequests(SIGN_OUT_ROUTE).map(({ headers }) => headers.Authorization);
}

async function signOut(response) {
  const { user } = renderScreen('Settings', { api: { [SIGN_OUT_ROUTE]: response } });
  await pressButtons(user, 'Sign out');
  await pressButtons(user, 'Yes, sign out');
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
}

beforeEach(() => {
  usePendingSignOutsStore.setState({ tokens: [] });
  useSessionStore.setState({ session: null, hasExpired: false });
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['no response', NETWORK_ERROR, ['test-token']],
  ['a server error', buildErrorResponse(503, 'http_503'), ['test-token']],
  ['success', '', []],
  ['a revoked session', buildErrorResponse(401, 'unauthenticated'), []],
])('a sign-out that meets %s leaves the expected pending tokens', async (_name, response, expectedTokens) => {
  await signOut(response);

  expect(getPendingTokens()).toEqual(expectedTokens);
});

test('sends a pending sign-out when the phone is online again', async () => {
  onlineManager.setOnline(false);
  const listSentHeaders = await renderDelivery();
  expect(listSentHeaders()).toEqual([]);

  await act(async () => onlineManager.setOnline(true));

  expect(listSentHeaders()).toEqual(['Bearer old-token']);
  expect(getPendingTokens()).toEqual([]);
});

test('retries after an interval when a connected network carries no data', async () => {
  jest.useFakeTimers();
  const listSentHeaders = await renderDelivery(NETWORK_ERROR);

  await act(() => jest.advanceTimersByTimeAsync(SIGN_OUT_RETRY_INTERVAL_MS));

  expect(listSentHeaders()).toHaveLength(2);
});

test('retries when the app returns to the foreground', async () => {
  focusManager.setFocused(false);
  const listSentHeaders = await renderDelivery(NETWORK_ERROR);

  await act(async () => focusManager.setFocused(true));

  expect(listSentHeaders()).toHaveLength(2);
});

test('leaves a later session signed in', async () => {
  const session = { token: 'new-token', userId: 'user-2' };
  useSessionStore.setState({ session });

  const listSentHeaders = await renderDelivery(buildErrorResponse(401, 'unauthenticated'));

  expect(listSentHeaders()).toEqual(['Bearer old-token']);
  expect(useSessionStore.getState().session).toEqual(session);
});

test('restores a pending sign-out from the secure store without signing in', async () => {
  const secureStore = createSecureStore();
  await restorePendingSignOuts(secureStore);
  addPendingSignOut('old-token');

  await jest.isolateModulesAsync(async () => {
    const pendingSignOuts = require('../../stores/pendingSignOuts');
    const session = require('../../stores/session');
    await Promise.all([pendingSignOuts.restorePendingSignOuts(secureStore), session.restoreSession(secureStore)]);

    expect(pendingSignOuts.usePendingSignOutsStore.getState().tokens).toEqual(['old-token']);
    expect(session.useSessionStore.getState().session).toBeNull();
  });
});

test('deletes the stored token after its sign-out is delivered', async () => {
  const secureStore = createSecureStore();
  await restorePendingSignOuts(secureStore);

  await renderDelivery();

  expect(secureStore.items.size).toBe(0);
});
