import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';

import { Field, PickerButton } from '../../../components/forms';
import { formatLocation } from '../locationSearch';
import { LocationSheet } from './LocationSheet';

/** A form field whose value is `{ state, city }` or null. An optional one can be cleared. */
export function LocationField({
  placeholder = 'Choose a state and town',
  clearLabel = 'No location',
  isCityRequired = true,
  ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, isOptional } = fieldProps;
  return (
    <Field {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <>
          <PickerButton
            {...{ label, placeholder, hasError }}
            icon={MapPin}
            valueText={value ? formatLocation(value) : ''}
            onPress={() => setIsOpen(true)}
          />
          <LocationSheet
            {...{ isOpen, isCityRequired }}
            title={label}
            clearLabel={isOptional && clearLabel}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        </>
      )}
    </Field>
  );
}
