import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';

import { useReferenceData } from '../../../api';
import { ChipGroup } from '../../../components/forms';
import { OptionSheet, Sheet } from '../../../components/ui';
import { LocationFilterSheet } from '../../locations';
import { JOB_TYPE_OPTIONS, listCategoryOptions } from '../labels';
import { SalarySheet } from './SalarySheet';

const FILTER_ICONS = { category: LayoutGrid, location: MapPin, type: Clock, salary: Banknote };

/** Returns the ListRow props that show each of `sheetFilters` and open its sheet. */
export function buildFilterRows(sheetFilters, openSheet) {
  return sheetFilters.map(({ name, title, label }) => ({
    title,
    subtitle: label || 'Any',
    icon: FILTER_ICONS[name],
    tint: label ? 'green' : 'neutral',
    onPress: () => openSheet(name),
  }));
}

/** Shows the sheet of the filter `openName`. `onChange` receives the filters that changed. */
export function FilterSheets({ openName, filters, onChange, onClose }) {
  const { categories } = useReferenceData().jobs;
  return (
    <>
      <Sheet isOpen={openName === 'category'} title="Category" onClose={onClose}>
        <ChipGroup
          options={[{ value: null, label: 'Any category' }, ...listCategoryOptions(categories, filters.kind)]}
          value={filters.category ?? null}
          onChange={(category) => {
            onClose();
            onChange({ category });
          }}
        />
      </Sheet>
      <LocationFilterSheet
        isOpen={openName === 'location'}
        onSelect={(location) => onChange({ state: null, city: null, ...location })}
        onClose={onClose}
      />
      <OptionSheet
        isOpen={openName === 'type'}
        title="Job type"
        options={[{ value: null, label: 'Any type' }, ...JOB_TYPE_OPTIONS]}
        value={filters.type ?? null}
        onSelect={(type) => onChange({ type })}
        onClose={onClose}
      />
      <SalarySheet isOpen={openName === 'salary'} filters={filters} onSelect={onChange} onClose={onClose} />
    </>
  );
}
