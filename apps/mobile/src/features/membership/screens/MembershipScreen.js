import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../api';
import {
  AdireRings,
  BrandGradient,
  Button,
  DetailScreen,
  MessageState,
  ScrollScreen,
  Section,
  Text,
} from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { formatLongDate } from '../../../utils/dates';
import { openTab } from '../../../utils/openTab';
import { Benefits, OpenTaskTotals } from '../components/MembershipDetails';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { useGatedAction } from '../gate';
import { useMembershipOfferQuery, usePurchaseActions } from '../queries';

export function MembershipScreen({ navigation }) {
  const { isMember, memberSince } = useAccount();
  const gatedAction = useGatedAction();
  if (!isMember) return <OfferScreen />;

  function continueGatedAction() {
    navigation.goBack();
    gatedAction();
  }

  const footer = gatedAction ? (
    <Button label="Continue" onPress={continueGatedAction} />
  ) : (
    <Button label="Find a task" onPress={() => openTab(navigation, 'Tasks')} />
  );
  return (
    <ScrollScreen title="Membership" footer={footer}>
      <MessageState
        icon={Crown}
        tint="amber"
        title="You’re a member"
        message={`Since ${formatLongDate(memberSince)}. There is nothing more to pay.`}
      />
      <Benefits />
    </ScrollScreen>
  );
}

function OfferScreen() {
  const offerQuery = useMembershipOfferQuery();
  const actions = usePurchaseActions();
  return (
    <DetailScreen
      title="Membership"
      query={offerQuery}
      renderFooter={(offer) => <PurchaseFooter offer={offer} actions={actions} />}
    >
      {({ product, openTasks }) => (
        <>
          <BrandGradient style={styles.hero}>
            <AdireRings size={240} style={styles.rings} />
            <Text variant="title" color="onGradient">
              {product ? `${product.localizedPrice}, once` : 'Pay once'}
            </Text>
            <Text color="onGradientMuted">No subscription and no renewal.</Text>
          </BrandGradient>
          <OpenTaskTotals {...openTasks} />
          <Section title="What members can do">
            <Benefits />
          </Section>
          <Text variant="small" color="muted">
            Applying for jobs, hiring, buying, selling, advertising and withdrawing need no membership.
          </Text>
        </>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs, padding: spacing.xl, borderRadius: radii.card },
  rings: { top: -90, right: -70 },
});
