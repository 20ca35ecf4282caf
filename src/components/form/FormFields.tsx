import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';
import {SearchSelectField} from './SearchSelectField';
import {SelectField, type SelectFieldProps} from './SelectField';
import {SwitchField, type SwitchFieldProps} from './SwitchField';
import {TextField, type TextFieldProps} from './TextField';

/** A field's props, with its value and error taken from the `control` of `useAppForm`. */
type Controlled<Props, Input extends FieldValues, Output> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<TextFieldProps, Input, Output>) {
  const {
    field: {ref, value, onChange},
    fieldState,
  } = useController({control, name});
  return <TextField {...props} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />;
}

export function FormSelectField<Input extends FieldValues, Output>({
  control,
  name,
  isSearchable,
  ...props
}: Controlled<SelectFieldProps, Input, Output> & {isSearchable?: boolean}) {
  const {field, fieldState} = useController({control, name});
  const Field = isSearchable ? SearchSelectField : SelectField;
  return <Field {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormSwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: Controlled<SwitchFieldProps, Input, Output>) {
  const {field, fieldState} = useController({control, name});
  return <SwitchField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
