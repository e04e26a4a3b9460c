import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Store from 'lucide-react-native/icons/store';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';

// Each route's name is also its label.
const SHORTCUTS = [
  { routeName: 'Tasks', icon: CircleCheckBig, tint: 'green' },
  { routeName: 'Jobs', icon: Briefcase, tint: 'blue' },
  { routeName: 'Hire', icon: UserRoundSearch, tint: 'violet' },
  { routeName: 'Artisans', icon: Wrench, tint: 'orange' },
  { routeName: 'Market', icon: Store, tint: 'rose' },
  { routeName: 'Advertise', icon: Megaphone, tint: 'amber' },
];

export function Shortcuts() {
  const navigation = useNavigation();
  return (
    <Card style={styles.grid}>
      {SHORTCUTS.map(({ routeName, icon, tint }) => (
        <Touchable
          key={routeName}
          label={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tint={tint} size={46} />
          <Text variant="small" weight="medium" align="center">
            {routeName}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  shortcut: { width: '33.33%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
