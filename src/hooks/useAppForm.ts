import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm, type DefaultValues, type FieldValues, type Path} from 'react-hook-form';
import type {z} from 'zod';
import {parseApiError} from '../services/api/apiError';
import {useErrorMessage} from './useErrorMessage';

interface AppFormOptions<Input extends FieldValues, Output extends FieldValues> {
  /** Turns the typed text into request values. Name its fields as the request does. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
}

/** The part of `useAppForm`'s result that does not depend on the form's fields. */
export interface FormStatus {
  submitForm: () => unknown;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  hasFieldErrors: boolean;
  formError?: string;
}

/** A form that submits once at a time and shows a server error beside the field it names, or as `formError`. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AppFormOptions<Input, Output>) {
  const getErrorMessage = useErrorMessage();
  const isSubmittingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({resolver: zodResolver(schema), defaultValues});
  const {isDirty, isSubmitting, errors} = form.formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      // What was saved becomes the baseline for `hasUnsavedChanges`.
      form.reset(form.getValues(), {keepValues: true});
    } catch (error) {
      const field = parseApiError(error)?.details?.field;
      const isFormField = typeof field === 'string' && field in form.getValues();
      form.setError(
        isFormField ? (field as Path<Input>) : 'root',
        {message: getErrorMessage(error)},
        {shouldFocus: true},
      );
    }
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await form.handleSubmit(submitValues)();
    isSubmittingRef.current = false;
  }

  return {
    form,
    control: form.control,
    submitForm,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    hasFieldErrors: Object.keys(errors).some(name => name !== 'root'),
    formError: errors.root?.message,
  };
}
