import { render, screen, waitFor } from '@testing-library/react-native';

import { installFakeApi } from '../test/fakeApi';
import { createFakeServices } from '../test/fakeServices';
import { App } from './App';

jest.mock('expo-font');
jest.mock('expo-splash-screen');
// The cache's expiry timers would keep Jest running for 14 days.
jest.useFakeTimers();

test('sends a stored sign-out at launch and stays signed out', async () => {
  const getRequests = installFakeApi({ 'POST /auth/sign-out': '' });
  const items = { 'pending-sign-outs': '["old-token"]' };
  const services = {
    ...createFakeServices(),
    crashReporter: { reportError: jest.fn() },
    links: { getInitialUrl: async () => null, subscribe: () => () => {} },
    secureStore: { getItem: async (key) => items[key] ?? null, deleteItem: async (key) => delete items[key] },
    subscribeToConnectivity: (setIsOnline) => setIsOnline(true),
  };

  render(<App services={services} />);

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  await waitFor(() => expect(items).toEqual({}));
  expect(getRequests('POST /auth/sign-out').map(({ headers }) => headers.Authorization)).toEqual(['Bearer old-token']);
});
