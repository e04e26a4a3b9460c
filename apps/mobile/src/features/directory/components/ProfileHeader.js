import { StyleSheet } from 'react-native';

import { Avatar, Card, Divider, Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { formatLocation } from '../../locations';
import { MemberName } from '../../members';
import { formatExperience } from '../formatExperience';
import { PROFILE_KINDS } from '../profileKinds';

const MAX_INLINE_RATE_LENGTH = 14;

function describeVerification({ isVerified, owner }) {
  if (!isVerified) return { value: 'Unverified', caption: 'No badge' };
  return { value: 'Verified', caption: owner?.isIdentityVerified ? 'ID and work' : 'Work checked' };
}

function ProfileFact({ value, caption }) {
  return (
    <Stack accessible style={styles.fact}>
      <Text weight="semibold" align="center">
        {value}
      </Text>
      <Text variant="small" color="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

export function ProfileHeader({ profile }) {
  const rateFact = <ProfileFact value={profile.rateText || 'On request'} caption="Rate" />;
  const isRateLong = profile.rateText.length > MAX_INLINE_RATE_LENGTH;
  return (
    <Card gap="lg" style={styles.card}>
      <Stack gap="sm" align="center">
        <Avatar name={profile.name} tint={PROFILE_KINDS[profile.kind].tint} size={72} />
        <Stack align="center" style={styles.names}>
          <MemberName
            name={profile.name}
            isVerified={profile.isVerified}
            badgeKind="listing"
            variant="heading"
            role="heading"
            align="center"
          />
          {profile.kind === 'professional' && <Text align="center">{profile.title}</Text>}
          <Text variant="small" color="muted" align="center">
            {profile.trade} · {formatLocation(profile)}
          </Text>
        </Stack>
      </Stack>
      <Divider />
      <Row wrap align="flex-start">
        <ProfileFact value={formatExperience(profile.experienceYears)} caption="Experience" />
        {!isRateLong && rateFact}
        <ProfileFact {...describeVerification(profile)} />
      </Row>
      {isRateLong && rateFact}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  names: { width: '100%', gap: 2 },
  fact: { flexGrow: 1 },
});
