import MapPin from 'lucide-react-native/icons/map-pin';

import { PickerField } from '../../../components/forms';
import { formatLocation } from '../locationSearch';
import { LocationSheet } from './LocationSheet';

/** A form field whose value is `{ state, city }` or null. An optional one can be cleared. */
export function LocationField({ isCityRequired = true, ...fieldProps }) {
  const clearLabel = fieldProps.isOptional && 'No location';
  return (
    <PickerField icon={MapPin} placeholder="Choose a state and town" getLabel={formatLocation} {...fieldProps}>
      {(sheetProps) => <LocationSheet {...{ clearLabel, isCityRequired }} {...sheetProps} />}
    </PickerField>
  );
}
