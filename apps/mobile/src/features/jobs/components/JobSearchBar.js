import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useReferenceData } from '../../../api';
import { ActionSheet, Chip, ChipRow, IconButton, Row, SearchInput, Stack } from '../../../components/ui';
import { describeSheetFilters, KIND_FILTER_OPTIONS } from '../filters';
import { buildFilterRows, FilterSheets } from './FilterSheets';

/** The search field, the quick filters, and a removable chip for each active filter. */
export function JobSearchBar({ searchText, onChangeText, filters, onChange }) {
  const { categories } = useReferenceData().jobs;
  const [openName, setOpenName] = useState(null);
  const sheetFilters = describeSheetFilters(filters, categories);
  const activeFilters = sheetFilters.filter(({ label }) => label);
  const closeSheet = () => setOpenName(null);
  return (
    <Stack gap="sm">
      <Row>
        <Stack fill>
          <SearchInput value={searchText} onChangeText={onChangeText} placeholder="Title, skill or company" />
        </Stack>
        <IconButton icon={SlidersHorizontal} label="Filters" isOutlined onPress={() => setOpenName('menu')} />
      </Row>
      <Stack>
        <ChipRow>
          {KIND_FILTER_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === (filters.kind ?? null)}
              onPress={() => onChange({ kind: value })}
            />
          ))}
          <Chip
            label="Remote"
            isSelected={Boolean(filters.isRemote)}
            onPress={() => onChange({ isRemote: !filters.isRemote })}
          />
          <Chip label="Salary" trailingIcon={ChevronDown} onPress={() => setOpenName('salary')} />
        </ChipRow>
        {activeFilters.length > 0 && (
          <Row wrap style={{ rowGap: 0 }}>
            {activeFilters.map(({ name, label, reset }) => (
              <Chip
                key={name}
                label={label}
                aria-label={`Remove filter: ${label}`}
                isSelected
                trailingIcon={X}
                onPress={() => onChange(reset)}
              />
            ))}
          </Row>
        )}
        <ActionSheet
          isOpen={openName === 'menu'}
          title="Filters"
          actions={buildFilterRows(sheetFilters, setOpenName)}
          onClose={closeSheet}
        />
        <FilterSheets {...{ openName, filters, onChange }} onClose={closeSheet} />
      </Stack>
    </Stack>
  );
}
