import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useMemo} from 'react';
import {Platform} from 'react-native';
import {Sheet} from '../../components/Sheet';
import type {DatePickerProps} from '../DatePicker';

/** Android's picker is a dialog of its own; iOS's is a view, shown in a sheet. */
export function NativeDatePicker({title, value, onChange, onCancel}: DatePickerProps) {
  const date = useMemo(() => moment(value).toDate(), [value]);
  const picker = (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={date}
      onValueChange={(_event, pickedDate) => onChange(moment(pickedDate).format('YYYY-MM-DD'))}
      onDismiss={onCancel}
    />
  );
  if (Platform.OS === 'android') return picker;
  return (
    <Sheet title={title} onClose={onCancel}>
      {picker}
    </Sheet>
  );
}
