import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '../components/ui';
import { useTheme } from '../theme';

/** Open while mounted: Android's own dialog, or a wheel in a sheet on iOS. */
export function DatePicker({ title, initialDate, minimumDate, maximumDate, onSelect, onCancel }) {
  const { isDark } = useTheme();
  const [date, setDate] = useState(initialDate);
  const pickerProps = { mode: 'date', display: 'spinner', value: date, minimumDate, maximumDate };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(_event, selectedDate) => onSelect(selectedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
      <Button label="Done" onPress={() => onSelect(date)} />
    </Sheet>
  );
}
