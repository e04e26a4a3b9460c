import { ActivityIndicator } from 'react-native';

import { useAccountQuery, useReferenceDataQuery } from '../api';
import { CenteredPage, QueryFailure } from '../components/ui';
import { PurchaseRecovery } from '../features/membership';
import { NotificationListeners } from '../features/notifications';
import { useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';
import { signedInScreens } from './screens';

/** Waits for the account and the reference data, which come from the cache on every launch but the first. */
export function SignedInNavigator() {
  const { colors } = useTheme();
  const incompleteQuery = [useAccountQuery(), useReferenceDataQuery()].find((query) => query.data === undefined);

  if (incompleteQuery) {
    return (
      <CenteredPage>
        {incompleteQuery.isError || incompleteQuery.isPaused ? (
          <QueryFailure query={incompleteQuery} />
        ) : (
          <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
        )}
      </CenteredPage>
    );
  }
  return (
    <RootNavigator screens={signedInScreens}>
      <NotificationListeners />
      <PurchaseRecovery />
    </RootNavigator>
  );
}
