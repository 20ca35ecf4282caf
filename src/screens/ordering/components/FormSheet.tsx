import {useState, type ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {DiscardChangesSheet} from '../../../components/form/DiscardChangesSheet';
import {Sheet} from '../../../components/Sheet';
import {useOfflineReason} from '../../../hooks/useOfflineReason';

/** The part of `useAppForm`'s result that does not depend on the form's fields. */
export interface FormStatus {
  submitForm: () => unknown;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  formError?: string;
}

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form needs the server, and which asks before it discards typed text. */
export function FormSheet({form, submitLabel, onClose, children, ...sheetProps}: FormSheetProps) {
  const offlineReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          disabledReason={offlineReason}
          onPress={form.submitForm}
        />
      }
      onClose={form.hasUnsavedChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <Banner message={form.formError} />
      {isConfirming && <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
