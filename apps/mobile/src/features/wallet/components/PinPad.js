import Delete from 'lucide-react-native/icons/delete';
import { View } from 'react-native';

import { Row, Stack, Text, Touchable } from '../../../components/ui';
import { createStyles, radii, sizes, spacing, useTheme } from '../../../theme';
import { playPressHaptic } from '../../../utils/haptics';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function PinDots({ length, enteredCount }) {
  const styles = useStyles();
  return (
    <Row accessible role="img" aria-label={`${enteredCount} of ${length} digits entered`} gap="lg" justify="center">
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

/** A keypad of our own, so that the phone's keyboard never learns or suggests the PIN. */
export function PinPad({ onDigit, onDelete, disabled }) {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderDigit(digit) {
    function pressDigit() {
      playPressHaptic();
      onDigit(digit);
    }
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={disabled}
        onPress={pressDigit}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="heading" weight="semibold">
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]}>{digits.map(renderDigit)}</Row>
      ))}
      <Row>
        <View style={styles.key} />
        {renderDigit('0')}
        <Touchable label="Delete last digit" disabled={disabled} onPress={onDelete} style={styles.key}>
          <Delete size={24} color={colors.text} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  dot: {
    width: spacing.lg,
    height: spacing.lg,
    borderWidth: 2,
    borderColor: colors.fieldBorder,
    borderRadius: radii.pill,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  key: { flex: 1, minHeight: sizes.row, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  digitKey: { backgroundColor: colors.tints.neutral.background },
}));
