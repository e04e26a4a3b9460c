import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { formatLongDate } from '../../utils/dates';
import { OptionSheet, Text, Touchable, useInputStyles } from '../ui';
import { Field } from './Field';

/** A control that looks like an input and opens a picker. */
function PickerButton({ label, valueText, placeholder, icon: Icon = ChevronDown, hasError, onPress }) {
  const styles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={valueText ? `${label}: ${valueText}` : label}
      onPress={onPress}
      style={[styles.box, hasError && styles.invalid, { paddingHorizontal: 14, gap: 8 }]}
    >
      <Text color={valueText ? 'text' : 'muted'} numberOfLines={1} style={{ flex: 1 }}>
        {valueText || placeholder}
      </Text>
      <Icon size={18} color={colors.muted} />
    </Touchable>
  );
}

/**
 * A form field whose PickerButton shows `getLabel(value)`. `children` receives the picker's
 * `{ isOpen, title, value, onSelect, onClose }`.
 */
export function PickerField({ getLabel, placeholder, icon, children, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <>
          <PickerButton
            {...{ label, placeholder, icon, hasError }}
            valueText={value ? getLabel(value) : ''}
            onPress={() => setIsOpen(true)}
          />
          {children({ isOpen, title: label, value, onSelect: onChange, onClose: () => setIsOpen(false) })}
        </>
      )}
    </Field>
  );
}

/** One of a short list of `{ value, label }` options, chosen in a sheet. */
export function OptionField({ options, placeholder = 'Choose one', ...fieldProps }) {
  const getLabel = (value) => options.find((option) => option.value === value)?.label;
  return (
    <PickerField {...{ getLabel, placeholder }} {...fieldProps}>
      {(sheetProps) => <OptionSheet options={options} {...sheetProps} />}
    </PickerField>
  );
}

/** The value is an ISO date such as '2027-01-11', or ''. An empty picker opens at `initialDate`. */
export function DateField({ initialDate, minimumDate, maximumDate, placeholder = 'Choose a date', ...fieldProps }) {
  const { DatePicker } = useServices();
  return (
    <PickerField getLabel={formatLongDate} icon={Calendar} placeholder={placeholder} {...fieldProps}>
      {({ isOpen, title, value, onSelect, onClose }) =>
        isOpen && (
          <DatePicker
            {...{ title, minimumDate, maximumDate }}
            initialDate={value ? parseISO(value) : initialDate}
            onCancel={onClose}
            onSelect={(date) => {
              onClose();
              onSelect(format(date, 'yyyy-MM-dd'));
            }}
          />
        )
      }
    </PickerField>
  );
}
