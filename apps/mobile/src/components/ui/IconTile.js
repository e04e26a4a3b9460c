import { View } from 'react-native';

import { useTheme } from '../../theme';
import { Text } from './Text';

const AVATAR_TINTS = ['green', 'blue', 'violet', 'orange', 'rose', 'amber'];

function buildTileStyle(size, radiusRatio, backgroundColor) {
  const borderRadius = size * radiusRatio;
  return { width: size, height: size, borderRadius, backgroundColor, alignItems: 'center', justifyContent: 'center' };
}

export function IconTile({ icon: Icon, tint = 'neutral', size = 40 }) {
  const { foreground, background } = useTheme().colors.tints[tint];
  return (
    <View aria-hidden style={buildTileStyle(size, 0.3, background)}>
      <Icon size={size * 0.46} color={foreground} />
    </View>
  );
}

function getInitials(name) {
  const words = name.split(/\s+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => [...word][0].toUpperCase())
    .join('');
}

function selectTint(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TINTS[codePointSum % AVATAR_TINTS.length];
}

/** Initials on a tint that `name` determines, unless `tint` is given. */
export function Avatar({ name, tint = selectTint(name), size = 44 }) {
  const { background } = useTheme().colors.tints[tint];
  return (
    <View aria-hidden style={buildTileStyle(size, 0.36, background)}>
      <Text weight="bold" tint={tint} maxFontSizeMultiplier={1} style={{ fontSize: size * 0.34, lineHeight: size / 2 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
