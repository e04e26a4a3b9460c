import { formatNaira } from '@ojaiki/shared';
import { StyleSheet } from 'react-native';

import { AmountText, Row, Stack, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';
import { PlatformTile } from './PlatformTile';

/** The layout that task, submission and campaign rows share. `trailing` replaces the reward. */
export function PlatformRow({ task, title, subtitle, trailing, rewardColor = 'link', onPress, children }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <PlatformTile platform={task.platform} />
      <Stack fill gap="xs">
        <Stack>
          <Row align="flex-start">
            <Text weight="semibold" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {trailing ?? (
              <AmountText color={rewardColor} style={styles.reward}>
                {formatNaira(task.rewardKobo)}
              </AmountText>
            )}
          </Row>
          {subtitle}
        </Stack>
        {children}
      </Stack>
    </Touchable>
  );
}

export function RowSubtitle({ style, ...props }) {
  return <Text variant="small" color="muted" numberOfLines={1} style={[styles.subtitle, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  title: { flex: 1 },
  reward: { fontSize: 16 },
  subtitle: { flexShrink: 1, marginTop: 2 },
});
