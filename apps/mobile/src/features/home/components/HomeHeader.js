import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';

import { useAccount } from '../../../api';
import { Avatar, Badge, IconButton, Row, Stack, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';

function getGreeting() {
  const hour = new Date().getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ unreadCount = 0 }) {
  const navigation = useNavigation();
  const { name, isMember } = useAccount();
  return (
    <Row gap="md" style={styles.header}>
      <Touchable label="Account" onPress={() => navigation.navigate('Account')}>
        <Avatar name={name} tint="green" />
      </Touchable>
      <Stack fill>
        <Text variant="small" color="muted">
          {getGreeting()}
        </Text>
        <Row>
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.name}>
            {name.split(/\s/)[0]}
          </Text>
          <Badge label={isMember ? 'Member' : 'Free'} tint={isMember ? 'amber' : 'neutral'} />
        </Row>
      </Stack>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        badgeCount={unreadCount}
        isOutlined
        onPress={() => navigation.navigate('Notifications')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  name: { flexShrink: 1 },
});
