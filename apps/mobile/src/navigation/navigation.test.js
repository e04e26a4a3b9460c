import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButtons, renderScreen } from '../../test';
import { Text } from '../components/ui';
import { ErrorBoundary } from '../providers/ErrorBoundary';
import { resolveLink } from './links';
import { signedInScreens } from './screens';

test.each([
  'https://ojaiki.example/products/p1?utm_source=whatsapp',
  'ojaiki://products/p1',
  'exp://127.0.0.1:8081/--/products/p1',
])('the link %s opens the product', (url) => {
  expect(resolveLink(url, signedInScreens)).toMatchObject({ name: 'ProductDetail', params: { productId: 'p1' } });
});

test.each(['ojaiki://checkout-return', 'https://ojaiki.example/', 'ojaiki://products/%'])(
  'the link %s opens no screen',
  (url) => {
    expect(resolveLink(url, signedInScreens)).toBeUndefined();
  },
);

test('a tab opens its screen', async () => {
  const { user, getCurrentRoute } = renderScreen('Tasks');

  await user.press(screen.getByRole('tab', { name: 'Jobs' }));

  expect(getCurrentRoute().name).toBe('Jobs');
});

test('the Post sheet opens Sell', async () => {
  const { user, getCurrentRoute } = renderScreen('Tasks');

  await pressButtons(user, 'Post', /Sell an item/);

  expect(getCurrentRoute().name).toBe('Sell');
});

test('the Post sheet asks for membership before the job form', async () => {
  const { user, getCurrentRoute } = renderScreen('Tasks', { account: { isMember: false } });

  await pressButtons(user, 'Post', /Post a job or gig/);

  expect(getCurrentRoute().name).toBe('Membership');
});

test('the back button closes an open sheet', async () => {
  const { user, services } = renderScreen('Tasks');
  await pressButtons(user, 'Post');
  await screen.findByText('Sell an item');
  const [pressBackButton] = services.interceptBackButton.mock.lastCall;

  act(pressBackButton);

  await waitFor(() => expect(screen.queryByText('Sell an item')).toBeNull());
});

test('the error boundary reports a rendering error and can start again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  function FailingContent() {
    if (onError.mock.calls.length === 0) throw new Error('Rendering failed');
    return <Text>Recovered</Text>;
  }
  function FailingScreen() {
    return (
      <ErrorBoundary onError={onError}>
        <FailingContent />
      </ErrorBoundary>
    );
  }
  const { user } = renderScreen('Failing', { component: FailingScreen });

  await pressButtons(user, 'Start again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
