import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import type { RequestSubmission } from './useRequestSubmission';

interface SubmitRequestButtonProps {
  label: string;
  submission: RequestSubmission;
}

/** For a footer, where the failure stays in view with the button that retries it. */
export function SubmitRequestButton({ label, submission }: SubmitRequestButtonProps): ReactElement {
  const { errorMessage, isSubmitting, submitRequest } = submission;
  return (
    <>
      {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
      <Button label={label} isLoading={isSubmitting} onPress={submitRequest} />
    </>
  );
}
