import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Avatar, Card, Row, Stack, Text } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { VerifiedBadge, VerifiedIcon } from '../../safety';
import { describeMember } from '../describeMember';
import { useMemberQuery } from '../queries';

/** A name and its badge, which explains itself when pressed unless `isInButton`. Other props go to the text. */
export function MemberName({ name, isVerified, badgeKind = 'identity', isInButton, ...textProps }) {
  const Badge = isInButton ? VerifiedIcon : VerifiedBadge;
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Text style={{ flexShrink: 1 }} {...textProps}>
        {name}
      </Text>
      {isVerified && <Badge kind={badgeKind} />}
    </Row>
  );
}

/** The person behind a listing. Opens their other listings. */
export function MemberCard({ member }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const memberQuery = useMemberQuery(member.id);
  return (
    <Card onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}>
      <Row gap="md">
        <Avatar name={member.name} />
        <Stack fill>
          <MemberName
            name={member.name}
            isVerified={member.isIdentityVerified}
            isInButton
            weight="semibold"
            numberOfLines={1}
          />
          <Text variant="small" color="muted">
            {describeMember(memberQuery.data ?? member)}
          </Text>
        </Stack>
        <ChevronRight size={18} color={colors.muted} />
      </Row>
    </Card>
  );
}
