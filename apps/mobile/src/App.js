import { usePendingSignOutDelivery } from './features/account';
import { RootNavigator } from './navigation/RootNavigator';
import { signedOutScreens } from './navigation/screens';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { DeviceProviders } from './providers/DeviceProviders';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { UserQueryProvider } from './providers/UserQueryProvider';
import { useStartup } from './providers/useStartup';
import { useUserId } from './stores/session';

/** `services` holds the API's address and the adapters over native modules; see services/. */
export function App({ services }) {
  const isReady = useStartup(services);
  const userId = useUserId();
  usePendingSignOutDelivery();

  if (!isReady) return null;
  return (
    <DeviceProviders services={services}>
      <ErrorBoundary onError={services.crashReporter.reportError}>
        <UserQueryProvider key={userId} userId={userId}>
          {userId ? <SignedInNavigator /> : <RootNavigator screens={signedOutScreens} />}
        </UserQueryProvider>
      </ErrorBoundary>
    </DeviceProviders>
  );
}
