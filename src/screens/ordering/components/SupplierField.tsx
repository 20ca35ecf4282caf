import {useState} from 'react';
import {useController, type Control, type FieldValues, type Path} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {SelectField} from '../../../components/form/SelectField';
import {useErrorMessage} from '../../../hooks/useErrorMessage';
import {usePermission} from '../../../hooks/useSession';
import {useSuppliers} from '../../../hooks/useSuppliers';
import {SupplierSheet} from '../suppliers/SupplierSheet';

export const supplierIdSchema = z.string().min(1, 'Choose a supplier.');

interface SupplierFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

/** Chooses a supplier, and offers to add one if there is none. */
export function SupplierField<Input extends FieldValues, Output>(props: SupplierFieldProps<Input, Output>) {
  const {field, fieldState} = useController(props);
  const {isLoaded, listOptions, error} = useSuppliers();
  const getErrorMessage = useErrorMessage();
  const canAdd = usePermission('suppliers:write');
  const [isAdding, setIsAdding] = useState(false);
  const options = listOptions(field.value);
  const isEmpty = isLoaded && options.length === 0;
  return (
    <View className="gap-2">
      <SelectField
        label="Supplier"
        options={[{value: '', label: 'Choose a supplier'}, ...options]}
        value={field.value}
        onChange={field.onChange}
        hint={isEmpty && !canAdd ? 'Ask a manager to add your suppliers.' : undefined}
        error={error && !isLoaded ? getErrorMessage(error) : fieldState.error?.message}
      />
      {isEmpty && canAdd && (
        <Button variant="tinted" icon="plus" label="Add a supplier" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <SupplierSheet onSaved={supplier => field.onChange(supplier.id)} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
