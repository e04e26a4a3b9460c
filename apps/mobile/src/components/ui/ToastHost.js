import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../../stores/toast';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { Banner, useAnnouncement } from './Banner';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const tint = toast.isError ? 'rose' : 'green';

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      style={{
        position: 'absolute',
        // Below the header, so that neither Back nor the footer is covered.
        top: insets.top + sizes.row,
        left: spacing.xl,
        right: spacing.xl,
        borderRadius: radii.control,
        boxShadow: `0 0 0 1px ${colors.tints[tint].foreground}, 0 6px 24px rgba(15, 23, 42, 0.28)`,
        pointerEvents: toast.action ? 'auto' : 'none',
      }}
    >
      <Banner
        role="alert"
        tint={tint}
        icon={toast.isError ? CircleAlert : CircleCheck}
        message={toast.message}
        action={toast.action && { label: toast.action.label, onPress: runAction }}
      />
    </View>
  );
}
