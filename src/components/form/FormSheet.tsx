import {useState, type ReactNode} from 'react';
import type {FormStatus} from '../../hooks/useAppForm';
import {Banner} from '../Banner';
import {Sheet} from '../Sheet';
import {DiscardChangesSheet} from './DiscardChangesSheet';
import {SubmitButton} from './SubmitButton';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: FormStatus;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form needs the server, and which asks before it discards typed text. */
export function FormSheet({form, submitLabel, isDestructive, onClose, children, ...sheetProps}: FormSheetProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      {...sheetProps}
      footer={<SubmitButton form={form} label={submitLabel} variant={isDestructive ? 'danger' : 'primary'} />}
      onClose={form.hasUnsavedChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <Banner message={form.formError} />
      {isConfirming && <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}
