import { formatNaira } from '@ojaiki/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import { ScrollView, StyleSheet } from 'react-native';

import { getErrorMessage, useAccount, useReferenceData } from '../../../api';
import {
  Banner,
  ErrorBanner,
  ListRow,
  OfflineBanner,
  RowGroup,
  Skeleton,
  StaleDataBanner,
  TabScreen,
  useRefreshControl,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { ContinueTaskCard } from '../../tasks';
import { BalanceCard } from '../../wallet';
import { HomeHeader } from '../components/HomeHeader';
import { Shortcuts } from '../components/Shortcuts';
import { TopTasks } from '../components/TopTasks';
import { useHomeQuery } from '../queries';

export function HomeScreen({ navigation }) {
  const { isMember, status } = useAccount();
  const { referralBonusKobo } = useReferenceData().membership;
  const homeQuery = useHomeQuery();
  const refreshControl = useRefreshControl(homeQuery);
  const home = homeQuery.data;

  // A banner, because the shortcuts still work and a full failure state would be below them, out of view.
  function renderStatus() {
    if (home) return <StaleDataBanner query={homeQuery} />;
    if (homeQuery.isPaused) return <OfflineBanner message="Reconnect to see your balance." />;
    if (!homeQuery.isError) return null;
    const action = { label: 'Retry', onPress: () => homeQuery.refetch() };
    return <ErrorBanner message={getErrorMessage(homeQuery.error.code)} action={action} />;
  }

  return (
    <TabScreen>
      <HomeHeader unreadCount={home?.unreadCount} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {renderStatus()}
        {status === 'suspended' && (
          <Banner
            tint="rose"
            icon={CircleAlert}
            message="Your account is suspended."
            action={{ label: 'See why', onPress: () => navigation.navigate('Account') }}
          />
        )}
        <BalanceCard
          balanceKobo={home?.balanceKobo}
          heldKobo={home?.heldKobo}
          awaitingReviewKobo={home?.awaitingReviewKobo}
          onPress={() => navigation.navigate('Wallet')}
        />
        {home?.reservations.map((reservation) => (
          <ContinueTaskCard key={reservation.task.id} reservation={reservation} />
        ))}
        <Shortcuts />
        {!isMember && (
          <RowGroup>
            <ListRow
              icon={Crown}
              tint="amber"
              title="Become a member"
              subtitle="Pay once to do tasks and post jobs"
              onPress={() => navigation.navigate('Membership')}
            />
          </RowGroup>
        )}
        {home && <TopTasks tasks={home.topTasks} />}
        {homeQuery.isLoading && <Skeleton layout="grouped" />}
        <RowGroup>
          <ListRow
            icon={Gift}
            tint="violet"
            title="Refer a friend"
            subtitle={`Get ${formatNaira(referralBonusKobo)} when they become a member`}
            onPress={() => navigation.navigate('Refer')}
          />
        </RowGroup>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.huge },
});
