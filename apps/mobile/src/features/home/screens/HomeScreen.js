import { formatNaira } from '@ojaiki/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount, useReferenceData } from '../../../api';
import {
  Banner,
  ListRow,
  QueryFailure,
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

  function renderTasks() {
    if (home) return <TopTasks tasks={home.topTasks} />;
    return homeQuery.isError || homeQuery.isPaused ? <QueryFailure query={homeQuery} /> : <Skeleton layout="grouped" />;
  }

  return (
    <TabScreen>
      <HomeHeader unreadCount={home?.unreadCount} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        {home && <StaleDataBanner query={homeQuery} />}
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
        {renderTasks()}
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
