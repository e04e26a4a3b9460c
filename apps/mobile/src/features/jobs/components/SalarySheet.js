import { formatCompactNaira } from '@ojaiki/shared';
import { FormProvider } from 'react-hook-form';

import { AmountField, ChipGroup, toAmountText, useAppForm } from '../../../components/forms';
import { Button, Row, Sheet, Stack } from '../../../components/ui';
import { salaryFilterSchema } from '../formSchemas';

const MINIMUM_OPTIONS = [5_000_000, 10_000_000, 20_000_000, 50_000_000].map((amountKobo) => ({
  value: amountKobo,
  label: `${formatCompactNaira(amountKobo)}+`,
}));

export function SalarySheet({ filters, onSelect, ...sheetProps }) {
  function selectRange(range) {
    sheetProps.onClose();
    onSelect({ minSalaryKobo: null, maxSalaryKobo: null, ...range });
  }

  return (
    <Sheet title="Salary" subtitle="Monthly pay, or the budget of a gig." {...sheetProps}>
      <SalaryForm filters={filters} onSelect={selectRange} />
    </Sheet>
  );
}

function SalaryForm({ filters, onSelect }) {
  const { form } = useAppForm({
    schema: salaryFilterSchema,
    defaultValues: {
      minSalaryKobo: toAmountText(filters.minSalaryKobo),
      maxSalaryKobo: toAmountText(filters.maxSalaryKobo),
    },
  });
  return (
    <FormProvider {...form}>
      <ChipGroup
        options={MINIMUM_OPTIONS}
        value={!filters.maxSalaryKobo && filters.minSalaryKobo}
        onChange={(minSalaryKobo) => onSelect({ minSalaryKobo })}
      />
      <AmountRangeFields minName="minSalaryKobo" maxName="maxSalaryKobo" minLabel="From" maxLabel="Up to" />
      <Row gap="md">
        <Button fill label="Any salary" variant="secondary" onPress={() => onSelect({})} />
        <Button fill label="Done" onPress={() => form.handleSubmit((range) => onSelect(range))()} />
      </Row>
    </FormProvider>
  );
}

export function AmountRangeFields({ minName, maxName, minLabel, maxLabel }) {
  return (
    <Row gap="md" align="flex-start">
      <Stack fill>
        <AmountField name={minName} label={minLabel} />
      </Stack>
      <Stack fill>
        <AmountField name={maxName} label={maxLabel} />
      </Stack>
    </Row>
  );
}
