import type {FormStatus} from '../../hooks/useAppForm';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {Button} from '../Button';

/** Submits a form that needs the server. */
export function SubmitButton({form, label}: {form: FormStatus; label: string}) {
  const offlineReason = useOfflineReason();
  return (
    <Button label={label} isLoading={form.isSubmitting} disabledReason={offlineReason} onPress={form.submitForm} />
  );
}
