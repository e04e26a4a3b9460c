import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import RadioGroup from 'react-native-radio-buttons-group';

import { sizes, spacing, textVariants, useTheme } from '../../theme';
import { Chip, Row, Text, Touchable } from '../ui';
import { Field } from './Field';

/** Two or three `{ value, label }` options, all visible. */
export function RadioField({ options, ...fieldProps }) {
  const { colors } = useTheme();
  return (
    <Field {...fieldProps}>
      {({ value, onChange }) => (
        <RadioGroup
          layout="row"
          accessibilityLabel={fieldProps.label}
          selectedId={value}
          onPress={onChange}
          containerStyle={styles.radioGroup}
          labelStyle={[textVariants.body, { color: colors.text }]}
          radioButtons={options.map((option) => ({
            id: option.value,
            label: option.label,
            size: 22,
            color: option.value === value ? colors.primary : colors.fieldBorder,
            containerStyle: styles.radioButton,
          }))}
        />
      )}
    </Field>
  );
}

/** Wrapping chips for one of `options`, each `{ value, label, icon? }`. */
export function ChipGroup({ options, value, onChange }) {
  return (
    <Row wrap style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

export function ChipField({ options, ...fieldProps }) {
  return <Field {...fieldProps}>{({ value, onChange }) => <ChipGroup {...{ options, value, onChange }} />}</Field>;
}

export function CheckboxField({ name, label, hint }) {
  const { colors } = useTheme();
  return (
    <Field name={name} hint={hint}>
      {({ value, onChange }) => (
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={value}
          onPress={() => onChange(!value)}
          style={styles.checkbox}
        >
          {value ? <SquareCheck size={24} color={colors.link} /> : <Square size={24} color={colors.fieldBorder} />}
          <Text style={styles.checkboxLabel}>{label}</Text>
        </Touchable>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  radioGroup: { flexWrap: 'wrap', columnGap: spacing.xxl },
  radioButton: { minHeight: sizes.touchTarget, marginHorizontal: 0, marginVertical: 0 },
  chips: { rowGap: 0 },
  checkbox: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  checkboxLabel: { flex: 1 },
});
