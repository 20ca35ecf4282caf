import type {ReactNode} from 'react';
import type {FormStatus} from '../../hooks/useAppForm';
import {Banner} from '../Banner';
import {FormLayout} from './FormLayout';
import {SubmitButton} from './SubmitButton';
import {UnsavedChangesGuard} from './UnsavedChangesGuard';

interface FormPageProps {
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** A form that fills its screen, needs the server, and asks before it discards typed text. */
export function FormPage({form, submitLabel, children}: FormPageProps) {
  // An invalid field may be scrolled out of view.
  const fieldErrorNotice = form.hasFieldErrors ? 'Check the fields marked in red.' : undefined;
  return (
    <FormLayout
      footer={
        <>
          <Banner message={form.formError ?? fieldErrorNotice} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }>
      {children}
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </FormLayout>
  );
}
