import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { useReferenceData } from '../../../api';
import { Chip, ChipRow, OptionSheet } from '../../../components/ui';
import { ACTIONS, getActionTerms, PLATFORMS } from '../platforms';

const ORDER_OPTIONS = [
  { value: 'highest_reward', label: 'Highest reward' },
  { value: 'newest', label: 'Newest' },
];

function OptionChip({ title, options, value, isSelected, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Chip label={label} isSelected={isSelected} trailingIcon={ChevronDown} onPress={() => setIsOpen(true)} />
      <OptionSheet {...{ isOpen, title, options, value, onSelect }} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function TaskFilters({ filters, onChange }) {
  const { platforms } = useReferenceData().campaigns;
  const listActions = (platform) =>
    platforms.find((item) => item.platform === platform)?.actions ?? Object.keys(ACTIONS);
  const actionOptions = listActions(filters.platform).map((action) => ({
    value: action,
    label: getActionTerms({ platform: filters.platform, action }).verb,
  }));

  function selectPlatform(platform) {
    onChange({ ...filters, platform, action: listActions(platform).includes(filters.action) ? filters.action : null });
  }

  return (
    <View>
      <ChipRow>
        <Chip label="All" isSelected={filters.platform === null} onPress={() => selectPlatform(null)} />
        {platforms.map(({ platform }) => {
          const { name, Logo, BrandLogo } = PLATFORMS[platform];
          const isSelected = platform === filters.platform;
          return (
            <Chip
              key={platform}
              label={name}
              icon={isSelected ? Logo : BrandLogo}
              isSelected={isSelected}
              onPress={() => selectPlatform(platform)}
            />
          );
        })}
      </ChipRow>
      <ChipRow>
        <OptionChip
          title="Action"
          options={[{ value: null, label: 'Any action' }, ...actionOptions]}
          value={filters.action}
          isSelected={filters.action !== null}
          onSelect={(action) => onChange({ ...filters, action })}
        />
        <OptionChip
          title="Order by"
          options={ORDER_OPTIONS}
          value={filters.order}
          onSelect={(order) => onChange({ ...filters, order })}
        />
      </ChipRow>
    </View>
  );
}
