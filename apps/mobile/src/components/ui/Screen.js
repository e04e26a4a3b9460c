import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/**
 * A screen above the tabs: a header with Back and `actions`, content that does its own scrolling, and a `footer` that
 * stays above the keyboard. Without `title` there is no header, and the content extends under the status bar.
 */
export function Screen({ title, actions, footer, onFooterLayout, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, !footer && { paddingBottom: insets.bottom }]}>
      {title !== undefined && (
        <Row gap="xs" style={[styles.header, { marginTop: insets.top }]}>
          <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
          <Text variant="section" role="heading" numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          {actions}
        </Row>
      )}
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View onLayout={onFooterLayout} style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A tab's root screen, with a large title unless `title` is omitted. */
export function TabScreen({ title, subtitle, actions, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      {title !== undefined && (
        <Row style={styles.tabHeader}>
          <Stack fill>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          </Stack>
          {actions}
        </Row>
      )}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

/** A page outside any navigator, for a state of the whole app. */
export function CenteredPage({ children }) {
  const styles = useStyles();
  return <View style={[styles.screen, styles.centered]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  centered: { justifyContent: 'center', padding: spacing.xl },
  header: { minHeight: sizes.row, paddingHorizontal: spacing.sm },
  tabHeader: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
