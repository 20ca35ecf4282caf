import type {FormStatus} from '../../hooks/useAppForm';
import {useOfflineReason} from '../../hooks/useOfflineReason';
import {Button, type ButtonProps} from '../Button';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: FormStatus;
}

/** Submits a form that needs the server. */
export function SubmitButton({form, ...buttonProps}: SubmitButtonProps) {
  const offlineReason = useOfflineReason();
  return (
    <Button {...buttonProps} isLoading={form.isSubmitting} disabledReason={offlineReason} onPress={form.submitForm} />
  );
}
