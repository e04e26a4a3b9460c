import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';

import { accountKey, referenceDataKey } from '../src/api';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { signedInScreens, signedOutScreens } from '../src/navigation/screens';
import { DeviceProviders } from '../src/providers/DeviceProviders';
import { useDraftsStore } from '../src/stores/drafts';
import { usePreferencesStore } from '../src/stores/preferences';
import { useSessionStore } from '../src/stores/session';
import { hideToast } from '../src/stores/toast';
import { installFakeApi } from './fakeApi';
import { createFakeServices } from './fakeServices';
import referenceData from './referenceData.json';

const TAB_NAMES = ['Home', 'Tasks', 'Jobs', 'Market'];

export const TEST_ACCOUNT = {
  id: 'user-1',
  name: 'Ada Example',
  email: 'ada@example.com',
  emailConfirmedAt: '2026-03-02T10:00:00Z',
  dateOfBirth: '1995-05-17',
  authProvider: 'email',
  status: 'active',
  suspensionReason: null,
  isIdentityVerified: false,
  isMember: true,
  memberSince: '2026-03-02T10:00:00Z',
  createdAt: '2026-03-01T10:00:00Z',
  referralCode: 'AB23CD45',
  phoneNumber: '+2348030000001',
  whatsappNumber: '+2348030000001',
  contactEmail: null,
  state: 'Lagos',
  city: 'Ikeja',
};

beforeEach(() => {
  useDraftsStore.setState(useDraftsStore.getInitialState(), true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState(), true);
  hideToast();
});

function PreviousScreen() {
  return null;
}

function getActiveRoute(state) {
  const route = state.routes[state.index ?? state.routes.length - 1];
  return route.state ? getActiveRoute(route.state) : route;
}

/**
 * Renders the real navigator at the screen `name`, above an empty 'Previous' screen, on a fake API and fake services.
 * `account` overrides fields of TEST_ACCOUNT, and null signs out. `component` renders in place of a registered screen.
 */
export function renderScreen(name, { params, api = {}, account = {}, services, isOffline = false, component } = {}) {
  const currentAccount = account && { ...TEST_ACCOUNT, ...account };
  const getRequests = installFakeApi({ 'GET /me': currentAccount, 'GET /reference-data': referenceData, ...api });
  const allServices = { ...createFakeServices(), ...services };
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  queryClient.setQueryData(referenceDataKey, referenceData);
  if (currentAccount) queryClient.setQueryData(accountKey, currentAccount);
  useSessionStore.setState({ session: currentAccount && { token: 'test-token', userId: currentAccount.id } });
  onlineManager.setOnline(!isOffline);

  const screens = [
    { name: 'Previous', component: PreviousScreen },
    ...(component ? [{ name, component }] : []),
    ...(currentAccount ? signedInScreens : signedOutScreens),
  ];
  const route = TAB_NAMES.includes(name) ? { name: 'Tabs', state: { routes: [{ name, params }] } } : { name, params };
  let navigationState = { routes: [{ name: 'Previous' }, route] };

  const { unmount } = render(
    <DeviceProviders services={allServices}>
      <QueryClientProvider client={queryClient}>
        <RootNavigator
          screens={screens}
          initialState={navigationState}
          onStateChange={(state) => (navigationState = state)}
        />
      </QueryClientProvider>
    </DeviceProviders>,
  );

  return {
    user: userEvent.setup(),
    services: allServices,
    queryClient,
    getRequests,
    getCurrentRoute: () => getActiveRoute(navigationState),
    setOffline: () => act(() => onlineManager.setOnline(false)),
    unmount,
  };
}
