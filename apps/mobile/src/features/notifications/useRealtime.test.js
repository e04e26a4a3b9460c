import { EventEmitter } from 'node:events';

import { focusManager, onlineManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { ServicesContext } from '../../services/ServicesContext';
import { useSessionStore } from '../../stores/session';
import { useRealtime } from './useRealtime';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

class FakeSocket extends EventEmitter {
  connected = false;

  accept() {
    this.connected = true;
    this.emit('connect');
  }

  disconnect(reason = 'io client disconnect') {
    this.connected = false;
    this.emit('disconnect', reason);
  }
}

const getSocket = () => io.mock.results.at(-1).value;
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Mounts the hook beside a fresh query under `queryRoot`, and returns that query's fetch function. */
function renderRealtime(queryRoot = 'home') {
  const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  const queryFn = jest.fn(async () => 'fetched');
  const wrapper = ({ children }) => (
    <ServicesContext value={{ apiUrl: 'http://api.example.com' }}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
  renderHook(() => [useRealtime(), useQuery({ queryKey: [queryRoot], queryFn, initialData: 'cached' })], { wrapper });
  return queryFn;
}

beforeEach(() => {
  jest.useFakeTimers();
  io.mockReset().mockImplementation(() => new FakeSocket());
  useSessionStore.setState({ session: { token: 'token-1', userId: 'user-1' } });
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
});

afterEach(() => jest.useRealTimers());

test('makes no request while it is connected and no event arrives', async () => {
  const fetchHome = renderRealtime();

  getSocket().accept();
  await advanceSeconds(60);

  expect(fetchHome).not.toHaveBeenCalled();
});

test('refetches once for the three events of an approval', async () => {
  const fetchHome = renderRealtime();
  getSocket().accept();

  ['wallet:updated', 'submission:updated', 'notification'].forEach((eventName) => getSocket().emit(eventName));
  await advanceSeconds(1);

  expect(fetchHome).toHaveBeenCalledTimes(1);
});

test('refetches after a reconnection', async () => {
  const fetchHome = renderRealtime();
  getSocket().accept();
  getSocket().disconnect('transport close');

  getSocket().accept();
  await advanceSeconds(1);

  expect(fetchHome).toHaveBeenCalledTimes(1);
});

test('polls every 15 seconds while the socket is unreachable', async () => {
  const fetchHome = renderRealtime();

  await advanceSeconds(46);

  expect(fetchHome).toHaveBeenCalledTimes(3);
});

test('checks the session when the server disconnects it', async () => {
  const fetchAccount = renderRealtime('account');
  getSocket().accept();

  getSocket().disconnect('io server disconnect');
  await advanceSeconds(1);

  expect(fetchAccount).toHaveBeenCalledTimes(1);
});

test('neither connects nor polls in the background', async () => {
  const fetchHome = renderRealtime();
  getSocket().accept();

  act(() => focusManager.setFocused(false));
  await advanceSeconds(60);

  expect(getSocket().connected).toBe(false);
  expect(fetchHome).not.toHaveBeenCalled();
});

test('refetches on returning to the foreground', async () => {
  const fetchHome = renderRealtime();
  act(() => focusManager.setFocused(false));

  act(() => focusManager.setFocused(true));
  getSocket().accept();
  await advanceSeconds(1);

  expect(fetchHome).toHaveBeenCalledTimes(1);
});
