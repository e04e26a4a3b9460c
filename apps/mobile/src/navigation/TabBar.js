import Briefcase from 'lucide-react-native/icons/briefcase-business';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '../components/ui';
import { createStyles, radii, sizes, spacing, useTheme } from '../theme';
import { playPressHaptic } from '../utils/haptics';
import { PostSheet } from './PostSheet';

const TAB_ICONS = { Home: House, Tasks: CircleCheckBig, Jobs: Briefcase, Market: Store };
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPostSheetOpen, setIsPostSheetOpen] = useState(false);

  function openPostSheet() {
    playPressHaptic();
    setIsPostSheetOpen(true);
  }

  const tabs = state.routes.map((route, index) => (
    <Tab key={route.key} name={route.name} isSelected={index === state.index} navigation={navigation} />
  ));

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tabs.slice(0, 2)}
      <Touchable label="Post" onPress={openPostSheet} style={styles.tab}>
        <View style={styles.postButton}>
          <Plus size={26} color={colors.onPrimary} />
        </View>
        <Text variant="caption" weight="medium" color="muted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          Post
        </Text>
      </Touchable>
      {tabs.slice(2)}
      <PostSheet isOpen={isPostSheetOpen} onClose={() => setIsPostSheetOpen(false)} />
    </View>
  );
}

function Tab({ name, isSelected, navigation }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = TAB_ICONS[name];
  const color = isSelected ? 'link' : 'muted';
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon size={23} color={colors[color]} />
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.card },
  tab: { flex: 1, minHeight: sizes.row, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 28,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  postButton: {
    width: 56,
    height: 56,
    marginTop: -spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 12px rgba(21, 128, 61, 0.35)',
  },
}));
