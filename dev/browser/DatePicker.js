import { Button, Sheet } from '@ojaiki/mobile/src/components/ui';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

const formatIsoDate = (date) => date && format(date, 'yyyy-MM-dd');

export function DatePicker({ title, initialDate, minimumDate, maximumDate, onSelect, onCancel }) {
  const [isoDate, setIsoDate] = useState(formatIsoDate(initialDate));
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        type="date"
        aria-label="Date picker"
        defaultValue={isoDate}
        min={formatIsoDate(minimumDate)}
        max={formatIsoDate(maximumDate)}
        onChange={(event) => setIsoDate(event.target.value)}
        style={{ height: 52, padding: '0 14px', font: '15px Inter_400Regular', borderRadius: 12, borderWidth: 1 }}
      />
      <Button label="Done" disabled={!isoDate} onPress={() => onSelect(parseISO(isoDate))} />
    </Sheet>
  );
}
