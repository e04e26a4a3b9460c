import { FormProvider } from 'react-hook-form';

import { AmountField, ChipField, PickerField, useAppForm } from '../../../components/forms';
import { Button, Row, Sheet, Stack } from '../../../components/ui';
import { formatLocation, LocationFilterSheet } from '../../locations';
import { productFilterSchema, toFilterValues } from '../formSchemas';
import { buildOptions, CONDITION_LABELS, ORDER_LABELS } from '../productOptions';

const CONDITION_OPTIONS = [{ value: null, label: 'Any' }, ...buildOptions(CONDITION_LABELS)];

export function ProductFilterSheet({ isOpen, onClose, filters, onChange }) {
  function applyFilters(changes) {
    onChange(changes);
    onClose();
  }

  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose}>
      <FilterForm filters={filters} onSubmit={applyFilters} />
    </Sheet>
  );
}

function FilterForm({ filters, onSubmit }) {
  const { form } = useAppForm({ schema: productFilterSchema, defaultValues: toFilterValues(filters) });
  // The server's default order is relevance during a search, and newest otherwise.
  const orderOptions = filters.query
    ? [{ value: null, label: 'Best match' }, ...buildOptions(ORDER_LABELS)]
    : buildOptions(ORDER_LABELS).map((option) => (option.value === 'newest' ? { ...option, value: null } : option));
  return (
    <FormProvider {...form}>
      <PickerField name="location" label="Location" placeholder="All of Nigeria" getLabel={formatLocation}>
        {(sheetProps) => <LocationFilterSheet {...sheetProps} />}
      </PickerField>
      <Row gap="md" align="flex-start">
        <Stack fill>
          <AmountField name="minPriceKobo" label="Price from" placeholder="Any" />
        </Stack>
        <Stack fill>
          <AmountField name="maxPriceKobo" label="Price up to" placeholder="Any" />
        </Stack>
      </Row>
      <ChipField name="condition" label="Condition" options={CONDITION_OPTIONS} />
      <ChipField name="order" label="Sort by" options={orderOptions} />
      <Row>
        <Button label="Reset" variant="secondary" fill onPress={() => form.reset(toFilterValues({}))} />
        <Button label="Show results" fill={2} onPress={() => form.handleSubmit((changes) => onSubmit(changes))()} />
      </Row>
    </FormProvider>
  );
}
