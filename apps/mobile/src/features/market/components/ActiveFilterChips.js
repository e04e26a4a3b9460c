import { formatCompactNaira } from '@ojaiki/shared';
import X from 'lucide-react-native/icons/x';

import { Chip, ChipRow } from '../../../components/ui';
import { formatLocation } from '../../locations';
import { CONDITION_LABELS, ORDER_LABELS, useCategoryOptions } from '../productOptions';

/** One chip for each active filter. Pressing a chip removes its filter. */
export function ActiveFilterChips({ filters, onChange }) {
  const categories = useCategoryOptions();
  const { category, state, condition, minPriceKobo, maxPriceKobo, order } = filters;
  const chips = [
    category && { label: categories.find(({ value }) => value === category).label, changes: { category: null } },
    state && { label: formatLocation(filters), changes: { state: null, city: null } },
    condition && { label: CONDITION_LABELS[condition], changes: { condition: null } },
    minPriceKobo && { label: `From ${formatCompactNaira(minPriceKobo)}`, changes: { minPriceKobo: null } },
    maxPriceKobo && { label: `Up to ${formatCompactNaira(maxPriceKobo)}`, changes: { maxPriceKobo: null } },
    order && { label: ORDER_LABELS[order], changes: { order: null } },
  ].filter(Boolean);
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map(({ label, changes }) => (
        <Chip
          key={label}
          label={label}
          aria-label={`Remove filter: ${label}`}
          isSelected
          trailingIcon={X}
          onPress={() => onChange(changes)}
        />
      ))}
    </ChipRow>
  );
}
