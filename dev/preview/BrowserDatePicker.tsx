import {useState} from 'react';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/Sheet';
import type {DatePickerProps} from '../../src/platform/DatePicker';

export function BrowserDatePicker({title, value, onChange, onCancel}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel} footer={<Button label="Done" onPress={() => onChange(date || value)} />}>
      <input
        type="date"
        aria-label="Date"
        value={date}
        onChange={event => setDate(event.target.value)}
        style={{padding: 12}}
      />
    </Sheet>
  );
}
