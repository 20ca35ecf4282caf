import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useTheme} from '../../theme/ThemeScope';
import {LOCAL_DATE_FORMAT} from '../../utils/dates';
import type {DatePickerProps} from '../DatePicker';

/** Opens the dialog once. The library's component reopens it on every render, which resets the selected day. */
function AndroidDatePicker({value, onChange, onCancel}: DatePickerProps) {
  const submitDate = useEffectEvent((date: Date) => onChange(moment(date).format(LOCAL_DATE_FORMAT)));
  const cancelSelection = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: moment(value).toDate(),
      onValueChange: (_event, date) => submitDate(date),
      onDismiss: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);
  return null;
}

/** The calendar also reports a change while its month and year wheels turn, so a button confirms the date. */
function IosDatePicker({title, value, onChange, onCancel}: DatePickerProps) {
  const {scheme, colors} = useTheme();
  const [date, setDate] = useState(() => moment(value).toDate());
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onChange(moment(date).format(LOCAL_DATE_FORMAT))} />}>
      <DateTimePicker
        mode="date"
        display="inline"
        themeVariant={scheme}
        accentColor={colors.primaryText}
        style={{alignSelf: 'center'}}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
      />
    </Sheet>
  );
}

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
