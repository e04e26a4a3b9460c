import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Avatar, Badge, Card, Row, Stack, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { VerifiedIcon } from '../../safety';

export function ProfileCard({ account }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card label={`Edit profile, ${account.name}`} onPress={() => navigation.navigate('EditProfile')}>
      <Row gap="md">
        <Avatar name={account.name} tint="green" size={60} />
        <Stack fill gap="xs">
          <Stack>
            <Text variant="heading" numberOfLines={2}>
              {account.name}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {account.email}
            </Text>
          </Stack>
          <Row wrap>
            <Badge label={account.isMember ? 'Member' : 'Free account'} tint={account.isMember ? 'amber' : 'neutral'} />
            {account.isIdentityVerified && <VerifiedIcon size={22} />}
          </Row>
        </Stack>
        <ChevronRight size={18} color={colors.muted} />
      </Row>
    </Card>
  );
}
