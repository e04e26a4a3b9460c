import { View } from 'react-native';

import { createStyles, spacing } from '../../theme';

/** A column. `gap` names a spacing token, and `fill` takes the remaining space. */
export function Stack({ gap, align, fill, style, ...props }) {
  return (
    <View
      style={[{ rowGap: spacing[gap], columnGap: spacing[gap], alignItems: align }, fill && { flex: 1 }, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) {
  const rowStyle = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap={gap} align={align} style={[rowStyle, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({ divider: { height: 1, backgroundColor: colors.divider } }));
