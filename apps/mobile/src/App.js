import { StatusBar } from 'expo-status-bar';

import { RootNavigator } from './navigation/RootNavigator';
import { signedOutScreens } from './navigation/screens';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { DeviceProviders } from './providers/DeviceProviders';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { UserQueryProvider } from './providers/UserQueryProvider';
import { useStartup } from './providers/useStartup';
import { useUserId } from './stores/session';
import { useTheme } from './theme';

/** `services` holds the API's address and the adapters over native modules; see services/. */
export function App({ services }) {
  const isReady = useStartup(services);
  const userId = useUserId();
  const { isDark } = useTheme();

  if (!isReady) return null;
  return (
    <DeviceProviders services={services}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <UserQueryProvider key={userId} userId={userId}>
          {userId ? <SignedInNavigator /> : <RootNavigator screens={signedOutScreens} />}
        </UserQueryProvider>
      </ErrorBoundary>
    </DeviceProviders>
  );
}
