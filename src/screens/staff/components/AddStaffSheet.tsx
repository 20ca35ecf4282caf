import type {Role} from '#domain/permissions';
import {FormSelectField, FormTextField} from '../../../components/form/FormFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useAppForm} from '../../../hooks/useAppForm';
import {useStaff} from '../../../hooks/useSession';
import {useToast} from '../../../hooks/useToast';
import {useCreateStaffMutation} from '../../../services/api';
import {emailSchema} from '../../../utils/fieldSchemas';
import {getRoleOptions, ROLE_DESCRIPTIONS, staffFormSchema} from '../staffForm';

const formSchema = staffFormSchema.extend({email: emailSchema});

export function AddStaffSheet({onClose}: {onClose: () => void}) {
  const showToast = useToast();
  const roleOptions = getRoleOptions(useStaff().role);
  const [createStaff] = useCreateStaffMutation();
  const {form, control, ...formStatus} = useAppForm({
    schema: formSchema,
    defaultValues: {name: '', email: '', role: 'bookseller' as Role},
    async onSubmit(createStaffBody) {
      const {name} = await createStaff({createStaffBody}).unwrap();
      showToast(`${name} can now sign in`);
      onClose();
    },
  });
  return (
    <FormSheet title="Add a person" onClose={onClose} form={formStatus} submitLabel="Add to staff">
      <FormTextField control={control} name="name" kind="name" label="Name" autoFocus />
      <FormTextField control={control} name="email" kind="email" label="E-mail" hint="Their sign-in codes go here." />
      <FormSelectField
        control={control}
        name="role"
        label="Role"
        options={roleOptions}
        hint={ROLE_DESCRIPTIONS[form.watch('role')]}
      />
    </FormSheet>
  );
}
