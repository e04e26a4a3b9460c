import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted notice, with an optional `{ label, onPress }` link. */
export function Banner({ title, message, icon: Icon = Info, tint = 'blue', action, ...props }) {
  const { foreground, background } = useTheme().colors.tints[tint];
  const style = { backgroundColor: background, borderRadius: radii.control, paddingHorizontal: 14 };
  return (
    <Row gap="md" style={style} {...props}>
      <Icon size={18} color={foreground} />
      <Stack fill style={{ paddingVertical: spacing.md }}>
        {title ? (
          <Text variant="small" weight="bold" tint={tint}>
            {title}
          </Text>
        ) : null}
        <Text variant="small" weight="medium" tint={tint}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={{ minHeight: 44, minWidth: 44, maxWidth: '40%', alignItems: 'flex-end', justifyContent: 'center' }}
        >
          <Text variant="small" weight="bold" tint={tint} style={{ textDecorationLine: 'underline' }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

export function ErrorBanner({ message, action }) {
  useAnnouncement(message);
  return <Banner role="alert" tint="rose" icon={CircleAlert} message={message} action={action} />;
}

/** `updatedAt` is when the data on screen was fetched. `message` replaces that sentence. */
export function OfflineBanner({ updatedAt, message }) {
  const detail = message ?? (updatedAt ? describeUpdateTime(updatedAt) : 'This is what we saved earlier.');
  return <Banner tint="neutral" icon={WifiOff} message={`You’re offline. ${detail}`} />;
}

function describeUpdateTime(updatedAt) {
  const day = formatDay(updatedAt);
  return day === 'Today' ? `Last updated at ${formatTime(updatedAt)}.` : `Last updated: ${day}.`;
}
