import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useToast } from '@/components/toast/useToast';
import { RuleError } from '@/domain/RuleError';

export interface FormSubmission<Output> {
  /**
   * Validates the form and calls `save`. Further calls are ignored while it runs and after it has
   * succeeded. A `RuleError` is shown beside its field, or as a toast.
   */
  submitForm: (save: (values: Output) => Promise<void> | void) => void;
  /** Lets a form that stays open be submitted again. */
  unlockForm: () => void;
}

export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): FormSubmission<Output> {
  const { showToast } = useToast();
  const isLockedRef = useRef(false);

  function unlockForm(): void {
    isLockedRef.current = false;
  }

  function showRefusal(error: unknown): void {
    unlockForm();
    if (!(error instanceof RuleError)) throw error;
    if (error.field !== undefined && error.field in form.getValues()) {
      form.setError(error.field as FieldPath<Input>, { message: error.message });
    } else {
      showToast({ message: error.message, tone: 'danger' });
    }
  }

  function submitForm(save: (values: Output) => Promise<void> | void): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    form.handleSubmit(save, unlockForm)().catch(showRefusal);
  }

  return { submitForm, unlockForm };
}
