import { parseNairaAmount } from '@ojaiki/shared';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipGroup } from '../../../components/forms';
import { formatAmountInput } from '../formSchemas';

/** Chips that fill the form's `amount` field. Each of `options` is `{ value: amountKobo, label }`. */
export function AmountPresets({ options }) {
  const { setValue } = useFormContext();
  const { amountKobo } = parseNairaAmount(useWatch({ name: 'amount' }));
  return (
    <ChipGroup
      options={options}
      value={amountKobo}
      onChange={(value) => setValue('amount', formatAmountInput(value), { shouldValidate: true, shouldDirty: true })}
    />
  );
}
