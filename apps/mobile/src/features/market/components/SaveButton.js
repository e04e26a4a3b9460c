import Heart from 'lucide-react-native/icons/heart';
import { View } from 'react-native';

import { Touchable } from '../../../components/ui';
import { createStyles, radii, sizes, useTheme } from '../../../theme';
import { playPressHaptic } from '../../../utils/haptics';
import { useSaveProductMutation } from '../queries';

/** The heart over a photo. `isCompact` draws it smaller inside the same touch target. */
export function SaveButton({ product, isCompact, disabled, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { mutate } = useSaveProductMutation();
  const { id, title, isSaved } = product;
  const savedColor = colors.tints.rose.foreground;

  function toggleSaved() {
    playPressHaptic();
    mutate({ productId: id, isSaved: !isSaved });
  }

  return (
    <Touchable
      label={`${isSaved ? 'Unsave' : 'Save'} ${title}`}
      disabled={disabled}
      onPress={toggleSaved}
      style={[styles.target, style]}
    >
      <View style={[styles.target, isCompact ? styles.circle : styles.square]}>
        <Heart
          size={isCompact ? 18 : 20}
          color={isSaved ? savedColor : colors.text}
          fill={isSaved ? savedColor : 'none'}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 34, height: 34, borderRadius: radii.pill, backgroundColor: colors.card },
  square: { borderRadius: radii.control, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
