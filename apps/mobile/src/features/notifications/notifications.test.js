import { act, screen, waitFor } from '@testing-library/react-native';

import openApiDocument from '../../../../../server/openapi.json';
import { buildPage, renderScreen, TEST_ACCOUNT } from '../../../test';
import { Button } from '../../components/ui';
import { signedInScreens } from '../../navigation/screens';
import { endSession } from '../../stores/session';
import { NotificationListeners, usePushPermissionPrompt } from '.';
import { TARGET_ROUTES } from './useOpenNotification';

jest.mock('./useRealtime');

const { TargetType, PushCategory } = openApiDocument.components.schemas;
const DEVICE = { platform: 'android', token: 'token-1' };
const PREFERENCES = PushCategory.enum.map((category) => ({ category, isEnabled: true }));
const NOTIFICATION = {
  id: 'notification-1',
  kind: 'new_job',
  title: 'New job: Logo designer',
  body: 'It matches your alert.',
  targetType: 'job',
  targetId: 'job-1',
  createdAt: '2026-12-01T10:00:00Z',
  readAt: null,
};

function createPushService(overrides) {
  return {
    getPermission: async () => 'granted',
    requestPermission: jest.fn(async () => 'granted'),
    register: jest.fn(async () => DEVICE),
    unregister: jest.fn(async () => {}),
    onMessage: jest.fn(() => () => {}),
    ...overrides,
  };
}

describe('Notifications', () => {
  const api = {
    'GET /notifications': buildPage([NOTIFICATION]),
    'POST /notifications/notification-1/read': '',
    'POST /notifications/read': '',
  };

  test('every target type of the API has a registered screen', () => {
    const screenNames = signedInScreens.map(({ name }) => name);

    expect(TargetType.enum.filter((type) => !screenNames.includes(TARGET_ROUTES[type]?.name))).toEqual([]);
  });

  test('opens the target and marks the notification as read', async () => {
    const { user, getCurrentRoute, getRequests } = renderScreen('Notifications', { api });

    await user.press(await screen.findByRole('button', { name: /^Unread. New job/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: 'job-1' } });
    expect(getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
  });

  test('marks all as read', async () => {
    const { user } = renderScreen('Notifications', { api });

    await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

    expect(await screen.findByRole('button', { name: /^New job/ })).toBeOnTheScreen();
  });

  test('offers a task when it is empty', async () => {
    renderScreen('Notifications', { api: { 'GET /notifications': buildPage([]) } });

    expect(await screen.findByRole('button', { name: 'Find a task' })).toBeOnTheScreen();
  });
});

describe('NotificationSettings', () => {
  async function renderSettings(api) {
    const view = renderScreen('NotificationSettings', {
      api: { 'GET /push/preferences': PREFERENCES, ...api },
      services: { pushService: createPushService({ getPermission: async () => 'blocked' }) },
    });
    await screen.findByText('Alerts are off on this phone.');
    return view;
  }

  test('has an enabled toggle for each category of the API', async () => {
    await renderSettings();

    expect(await screen.findAllByRole('switch', { checked: true })).toHaveLength(PushCategory.enum.length);
  });

  test('saves a toggle', async () => {
    const { user, getRequests } = await renderSettings({ 'PUT /push/preferences/job_alerts': '' });

    await user.press(await screen.findByRole('switch', { name: 'Job alerts' }));

    expect(await screen.findByRole('switch', { name: 'Job alerts', checked: false })).toBeOnTheScreen();
    expect(getRequests('PUT /push/preferences/job_alerts')[0].body).toEqual({ isEnabled: false });
  });

  test('reverts a toggle that was not saved', async () => {
    const { user } = await renderSettings();

    await user.press(await screen.findByRole('switch', { name: 'Job alerts' }));

    expect(await screen.findByText(/We couldn’t reach Ojaiki/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Job alerts', checked: true })).toBeOnTheScreen();
  });

  test('links to the phone’s settings when permission is blocked', async () => {
    const { user, services } = await renderSettings();

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('push', () => {
  const PUSH_DATA = { id: 'notification-1', userId: TEST_ACCOUNT.id, targetType: 'job', targetId: 'job-1' };

  function PromptScreen() {
    const promptForPush = usePushPermissionPrompt();
    return (
      <>
        <NotificationListeners />
        <Button label="Submit" onPress={promptForPush} />
      </>
    );
  }

  function renderListeners(overrides) {
    const pushService = createPushService(overrides);
    const options = { component: PromptScreen, services: { pushService }, api: { 'PUT /push/device': '' } };
    const view = renderScreen('Prompt', options);

    async function sendPush(message) {
      await waitFor(() => expect(view.getRequests('PUT /push/device')).toHaveLength(1));
      await act(async () => pushService.onMessage.mock.lastCall[0](message));
    }

    return { ...view, pushService, sendPush };
  }

  test('registers the token at launch when permission is granted', async () => {
    const { getRequests } = renderListeners();

    await waitFor(() => expect(getRequests('PUT /push/device').map(({ body }) => body)).toEqual([DEVICE]));
  });

  test('registers once the prompt is accepted', async () => {
    const { user, getRequests } = renderListeners({ getPermission: async () => 'requestable' });

    await user.press(await screen.findByRole('button', { name: 'Submit' }));

    await waitFor(() => expect(getRequests('PUT /push/device')).toHaveLength(1));
  });

  test('does not prompt again after a denial', async () => {
    const { user, pushService } = renderListeners({
      getPermission: async () => 'requestable',
      requestPermission: jest.fn(async () => 'requestable'),
    });

    await user.press(await screen.findByRole('button', { name: 'Submit' }));
    await user.press(screen.getByRole('button', { name: 'Submit' }));

    expect(pushService.requestPermission).toHaveBeenCalledTimes(1);
    expect(pushService.register).not.toHaveBeenCalled();
  });

  test('unregisters when the session ends', async () => {
    const { pushService } = renderListeners();
    await waitFor(() => expect(pushService.register).toHaveBeenCalled());

    act(endSession);

    expect(pushService.unregister).toHaveBeenCalledTimes(1);
  });

  test('opens the target of a pressed push', async () => {
    const { sendPush, getCurrentRoute } = renderListeners();

    await sendPush({ data: PUSH_DATA, isOpened: true });

    expect(getCurrentRoute()).toMatchObject({ name: 'JobDetail', params: { jobId: 'job-1' } });
  });

  test.each([
    ['is only received', { data: PUSH_DATA, isOpened: false }],
    ['belongs to another account', { data: { ...PUSH_DATA, userId: 'user-2' }, isOpened: true }],
  ])('does not navigate for a push that %s', async (_description, message) => {
    const { sendPush, getCurrentRoute } = renderListeners();

    await sendPush(message);

    expect(getCurrentRoute().name).toBe('Prompt');
  });
});
