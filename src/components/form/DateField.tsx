import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useFormatters} from '../../hooks/useFormatters';
import type {FieldProps} from './FieldFrame';
import {PressableField} from './PressableField';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string;
  onChange: (date: string) => void;
}

export function DateField({value, onChange, ...fieldProps}: DateFieldProps) {
  const {DatePicker} = useServices();
  const {formatDate} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker title={fieldProps.label} value={value} onChange={selectDate} onCancel={() => setIsOpen(false)} />
      )}
    </>
  );
}
