import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useReferenceData } from '../../../api';
import { Chip, ChipRow, OptionSheet } from '../../../components/ui';
import { formatLocation, LocationFilterSheet } from '../../locations';
import { listTradeOptions, PROFILE_KINDS } from '../profileKinds';

export function DirectoryFilterChips({ kind, filters, onChange }) {
  const referenceData = useReferenceData();
  const [openSheet, setOpenSheet] = useState(null);
  const { trade = null, state, isVerifiedOnly = false } = filters;
  const { tradeLabel } = PROFILE_KINDS[kind];
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ChipRow>
        <Chip
          label={trade ?? tradeLabel}
          isSelected={trade !== null}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('trade')}
        />
        <Chip
          label={state ? formatLocation(filters) : 'Location'}
          isSelected={Boolean(state)}
          trailingIcon={ChevronDown}
          onPress={() => setOpenSheet('location')}
        />
        <Chip
          label="Verified"
          icon={BadgeCheck}
          isSelected={isVerifiedOnly}
          onPress={() => onChange({ isVerifiedOnly: !isVerifiedOnly })}
        />
      </ChipRow>
      <OptionSheet
        isOpen={openSheet === 'trade'}
        title={tradeLabel}
        options={[{ value: null, label: `Any ${tradeLabel.toLowerCase()}` }, ...listTradeOptions(referenceData, kind)]}
        value={trade}
        onSelect={(value) => onChange({ trade: value })}
        onClose={closeSheet}
      />
      <LocationFilterSheet
        isOpen={openSheet === 'location'}
        onSelect={(location) => onChange({ state: location?.state, city: location?.city })}
        onClose={closeSheet}
      />
    </>
  );
}
