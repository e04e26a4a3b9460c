import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

export function Card({ gap = 'md', onPress, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padding, { gap: spacing[gap] }, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** A card with no padding whose children are rows, separated by dividers. */
export function RowGroup({ children }) {
  return (
    <View style={useStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  padding: { padding: spacing.lg },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
}));
