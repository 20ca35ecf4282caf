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
  return (
    <FormLayout
      footer={
        <>
          <Banner message={form.formError} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }>
      {children}
      <UnsavedChangesGuard isActive={form.hasUnsavedChanges} />
    </FormLayout>
  );
}
