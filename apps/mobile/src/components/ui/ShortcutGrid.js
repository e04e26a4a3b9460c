import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Three columns of links. Each of `items` is `{ routeName, icon, tint }`, with a `label` unless it is `routeName`. */
export function ShortcutGrid({ items }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.grid}>
      {items.map(({ routeName, label = routeName, icon, tint }) => (
        <Touchable key={routeName} label={label} onPress={() => navigation.navigate(routeName)} style={styles.shortcut}>
          <IconTile icon={icon} tint={tint} size={46} />
          <Text variant="small" weight="medium" align="center">
            {label}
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
