import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { getErrorMessage } from '../../api';
import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

const RINGS_SIZE = 168;

/** An empty, success or failure state. `action` and `secondaryAction` are Button props. */
export function MessageState({ icon, tint = 'green', title, message, action, secondaryAction }) {
  const ring = {
    cx: RINGS_SIZE / 2,
    cy: RINGS_SIZE / 2,
    fill: 'none',
    stroke: useTheme().colors.tints[tint].foreground,
  };
  return (
    <Stack gap="xl" align="center" style={styles.state}>
      <View aria-hidden style={styles.illustration}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...ring} r={82} opacity={0.4} strokeWidth={2.5} strokeLinecap="round" strokeDasharray={[0.1, 6]} />
          <Circle {...ring} r={63} opacity={0.2} />
        </Svg>
        <IconTile icon={icon} tint={tint} size={80} />
      </View>
      <Stack gap="sm" style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && (
        <Stack gap="xs" style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant="link" {...secondaryAction} />}
        </Stack>
      )}
    </Stack>
  );
}

/** The state of a query that has no data because it failed, or because the phone is offline. */
export function QueryFailure({ query }) {
  const action = { label: 'Retry', onPress: () => query.refetch(), isBusy: query.isFetching };
  if (query.isPaused) {
    const message = 'This hasn’t been saved on your phone yet. It will load when you’re back online.';
    return <MessageState icon={WifiOff} tint="neutral" title="You’re offline" message={message} />;
  }
  const message = getErrorMessage(query.error.code);
  return <MessageState icon={CircleAlert} tint="rose" title="That didn’t load" message={message} action={action} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xxxl },
  illustration: { width: RINGS_SIZE, height: RINGS_SIZE, alignItems: 'center', justifyContent: 'center' },
  text: { width: '100%', maxWidth: 300 },
  actions: { width: 250 },
});
