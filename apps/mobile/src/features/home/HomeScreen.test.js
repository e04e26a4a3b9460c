import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen, TEST_ACCOUNT } from '../../../test';
import { accountKey } from '../../api';

const TASK = {
  id: 'task-1',
  platform: 'youtube',
  action: 'subscribe',
  targetName: 'Naija Kitchen',
  targetUrl: 'https://youtube.com/@naijakitchen',
  rewardKobo: 12_000,
  quantity: 100,
  slotsLeft: 38,
  isScamFlagged: false,
  approvalPercent: null,
  usualReviewSeconds: null,
};
const HOME = {
  account: TEST_ACCOUNT,
  balanceKobo: 1_245_000,
  heldKobo: 0,
  awaitingReviewKobo: 35_000,
  unreadCount: 3,
  reservations: [],
  topTasks: [TASK],
};

function renderHome(home = {}, options = {}) {
  return renderScreen('Home', { api: { 'GET /home': { ...HOME, ...home } }, ...options });
}

test('shows the balance, the unread count and the top tasks from one request', async () => {
  const { getRequests } = renderHome();

  expect(await screen.findByText(/₦12,450/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
  expect(screen.getByText('Subscribe on YouTube')).toBeOnTheScreen();
  expect(getRequests('GET /home')).toHaveLength(1);
});

test.each(['Account', 'Hire', 'Artisans', 'Advertise', 'Jobs'])('opens %s', async (routeName) => {
  const { user, getCurrentRoute } = renderHome();
  await screen.findByText('Top tasks for you');

  await user.press(screen.getByRole('button', { name: routeName }));

  expect(getCurrentRoute().name).toBe(routeName);
});

test('offers membership once the response says that it has ended', async () => {
  const { user, getCurrentRoute } = renderHome({ account: { ...TEST_ACCOUNT, isMember: false, memberSince: null } });

  await user.press(await screen.findByRole('button', { name: /Become a member/ }));

  expect(getCurrentRoute().name).toBe('Membership');
});

test('keeps an account that changed while Home was loading', async () => {
  let resolveHome;
  const { queryClient } = renderScreen('Home', {
    api: { 'GET /home': () => new Promise((resolve) => (resolveHome = resolve)) },
  });
  await waitFor(() => expect(resolveHome).toBeDefined());

  await act(async () => {
    queryClient.setQueryData(accountKey, { ...TEST_ACCOUNT, name: 'Bola Example' });
    resolveHome(HOME);
  });

  await screen.findByText('Top tasks for you');
  expect(screen.getByText('Bola')).toBeOnTheScreen();
});

test('offers to continue a reserved task', async () => {
  renderHome({ reservations: [{ task: TASK, expiresAt: new Date(Date.now() + 600_000).toISOString() }] });

  expect(await screen.findByText(/Continue your task/)).toBeOnTheScreen();
});

test('tells a suspended user', async () => {
  renderHome({ account: { ...TEST_ACCOUNT, status: 'suspended' } });

  expect(await screen.findByText('Your account is suspended.')).toBeOnTheScreen();
});

test('suggests jobs when no task is open', async () => {
  renderHome({ topTasks: [] });

  expect(await screen.findByText('No open tasks right now')).toBeOnTheScreen();
});

test('keeps the shortcuts and offers a retry when loading fails', async () => {
  renderScreen('Home');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Artisans' })).toBeOnTheScreen();
});

test('says that the balance needs a connection when none is cached', async () => {
  renderHome({}, { isOffline: true });

  expect(await screen.findByText(/Reconnect to see your balance/)).toBeOnTheScreen();
});

test('keeps the balance under a banner when the phone goes offline', async () => {
  const { setOffline } = renderHome();
  await screen.findByText('Top tasks for you');

  await setOffline();

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText(/₦12,450/)).toBeOnTheScreen();
});
