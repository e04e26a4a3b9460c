import { formatNaira } from '@ojaiki/shared';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';

import { AdireRings, BrandGradient, IconButton, Row, RowGroup, Stack, Statistic, Text } from '../../../components/ui';
import { showToast } from '../../../stores/toast';
import { radii, spacing } from '../../../theme';

export function InviteHeader({ summary }) {
  return (
    <Stack gap="lg">
      <BrandGradient style={styles.hero}>
        <AdireRings size={260} style={styles.rings} />
        <Stack gap="xs">
          <Text variant="title" color="onGradient">
            {formatNaira(summary.bonusKobo)} a friend
          </Text>
          <Text color="onGradientMuted">Paid into your wallet when someone you invite becomes a member.</Text>
        </Stack>
        <Row gap="xxxl" wrap>
          <Statistic
            color="onGradient"
            labelColor="onGradientMuted"
            label="Earned"
            value={formatNaira(summary.earnedKobo)}
          />
          <Statistic
            color="onGradient"
            labelColor="onGradientMuted"
            label="Friends joined"
            value={summary.inviteeCount}
          />
        </Row>
      </BrandGradient>
      <RowGroup>
        <CopyRow name="referral code" value={summary.referralCode} variant="heading" style={styles.code} />
        <CopyRow name="invite link" value={summary.inviteUrl} weight="medium" />
      </RowGroup>
      <Text variant="small" color="muted">
        Your friend must be new to Ojaiki, with their own phone and email, and pay for a new membership.
      </Text>
    </Stack>
  );
}

function CopyRow({ name, value, ...textProps }) {
  async function copyValue() {
    await setStringAsync(value);
    showToast({ message: `Your ${name} is copied.` });
  }

  return (
    <Row style={styles.copyRow}>
      <Stack fill>
        <Text variant="small" color="muted">
          Your {name}
        </Text>
        <Text selectable numberOfLines={1} {...textProps}>
          {value}
        </Text>
      </Stack>
      <IconButton icon={Copy} label={`Copy ${name}`} color="link" onPress={copyValue} />
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.card },
  rings: { top: -90, right: -80 },
  copyRow: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  code: { letterSpacing: 2 },
});
