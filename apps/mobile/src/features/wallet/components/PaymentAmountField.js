import { parseNairaAmount } from '@ojaiki/shared';
import { useFormContext, useWatch } from 'react-hook-form';

import { AmountField, toAmountText } from '../../../components/forms';
import { Chip, ChipRow, Stack, Text, useInputStyles } from '../../../components/ui';
import { fontFamilies, textVariants } from '../../../theme';

const LARGE_INPUT_STYLE = { minHeight: 64, fontSize: textVariants.title.fontSize, fontFamily: fontFamilies.bold };

/** The form's `amount` field in large type, with a chip for each of `presets`: `{ value: amountKobo, label }`. */
export function PaymentAmountField({ hint, presets }) {
  const inputStyles = useInputStyles();
  const { setValue } = useFormContext();
  const { amountKobo } = parseNairaAmount(useWatch({ name: 'amount' }));

  function selectPreset(value) {
    setValue('amount', toAmountText(value), { shouldValidate: true, shouldDirty: true });
  }

  return (
    <Stack gap="xs">
      <AmountField
        name="amount"
        label="Amount"
        placeholder="0"
        hint={hint}
        leading={
          <Text variant="title" color="muted">
            ₦
          </Text>
        }
        style={[inputStyles.input, inputStyles.afterLeading, LARGE_INPUT_STYLE]}
      />
      {presets.length > 0 && (
        <ChipRow>
          {presets.map(({ value, label }) => (
            <Chip key={label} label={label} isSelected={value === amountKobo} onPress={() => selectPreset(value)} />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}
