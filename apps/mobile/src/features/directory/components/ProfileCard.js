import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo } from 'react';

import { AmountText, Avatar, Badge, Card, Row, Stack, Text } from '../../../components/ui';
import { createStyles } from '../../../theme';
import { formatLocation } from '../../locations';
import { MemberName } from '../../members';
import { formatExperience } from '../formatExperience';

const SHOWN_SKILL_COUNT = 3;
const PICTURE_SIZE = 52;

export const ProfileCard = memo(function ProfileCard({ profile }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ServiceProfile', { profileId: profile.id })}>
      <Row gap="md">
        {profile.thumbnailUrl ? (
          <Image source={profile.thumbnailUrl} recyclingKey={profile.id} alt="" style={styles.photo} />
        ) : (
          <Avatar name={profile.name} size={PICTURE_SIZE} />
        )}
        <Stack fill>
          <MemberName
            name={profile.name}
            isVerified={profile.isVerified}
            badgeKind="listing"
            isInButton
            weight="semibold"
            numberOfLines={1}
          />
          <Text variant="small" color="muted" numberOfLines={2}>
            {profile.trade} · {formatLocation(profile)}
          </Text>
        </Stack>
      </Row>
      <Row wrap style={styles.skills}>
        {profile.skills.slice(0, SHOWN_SKILL_COUNT).map((skill) => (
          <Badge key={skill} label={skill} />
        ))}
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <AmountText style={styles.rate}>{profile.rateText || 'Ask for a quote'}</AmountText>
        <Text variant="caption" color="muted">
          {formatExperience(profile.experienceYears)} in the field
        </Text>
      </Row>
    </Card>
  );
});

const useStyles = createStyles((colors) => ({
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: 18, backgroundColor: colors.divider },
  skills: { gap: 6 },
  rate: { maxWidth: '100%' },
}));
