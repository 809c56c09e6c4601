import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';

import { useFormSubmission } from '@/features/forms/useFormSubmission';

import { describeRequestError, isCodeRefusal } from './requestErrors';

export interface RequestSubmission {
  submitRequest: () => void;
  isSubmitting: boolean;
  isDirty: boolean;
  /** The last failure, unless it is shown beside the form's `code` field. */
  errorMessage: string | undefined;
}

/** Submits a form to the server. After a failure, the form keeps its values and can be resent. */
export function useRequestSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendRequest: (values: Output) => Promise<void>,
): RequestSubmission {
  const { submitForm, unlockForm } = useFormSubmission(form);
  const { errors, isSubmitting, isDirty } = useFormState({ control: form.control });

  function showFailure(error: unknown): void {
    unlockForm();
    const field = isCodeRefusal(error) ? ('code' as FieldPath<Input>) : 'root';
    form.setError(field, { message: describeRequestError(error) }, { shouldFocus: true });
  }

  return {
    submitRequest: () => submitForm((values) => sendRequest(values).catch(showFailure)),
    isSubmitting,
    isDirty,
    errorMessage: errors.root?.message,
  };
}
