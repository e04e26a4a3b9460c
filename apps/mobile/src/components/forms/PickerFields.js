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
export function PickerButton({ label, valueText, placeholder, icon: Icon = ChevronDown, hasError, onPress }) {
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

/** One of a short list of `{ value, label }` options, chosen in a sheet. */
export function OptionField({ options, placeholder = 'Choose one', ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <>
          <PickerButton
            {...{ label, placeholder, hasError }}
            valueText={options.find((option) => option.value === value)?.label}
            onPress={() => setIsOpen(true)}
          />
          <OptionSheet
            {...{ isOpen, options, value }}
            title={label}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        </>
      )}
    </Field>
  );
}

/** The value is an ISO date such as '2027-01-11', or ''. An empty picker opens at `initialDate`. */
export function DateField({ initialDate, minimumDate, maximumDate, placeholder = 'Choose a date', ...fieldProps }) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      {({ value, onChange, hasError }) => (
        <>
          <PickerButton
            {...{ label, placeholder, hasError }}
            valueText={value && formatLongDate(value)}
            icon={Calendar}
            onPress={() => setIsOpen(true)}
          />
          {isOpen && (
            <DatePicker
              {...{ minimumDate, maximumDate }}
              title={label}
              initialDate={value ? parseISO(value) : initialDate}
              onCancel={() => setIsOpen(false)}
              onSelect={(date) => {
                setIsOpen(false);
                onChange(format(date, 'yyyy-MM-dd'));
              }}
            />
          )}
        </>
      )}
    </Field>
  );
}
