import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { StackScreen } from '@/components/StackScreen';
import { useDiscardGuard } from '@/features/forms/useDiscardGuard';

import { Introduction } from './Introduction';
import { SubmitRequestButton } from './SubmitRequestButton';
import type { RequestSubmission } from './useRequestSubmission';

interface RequestFormScreenProps {
  title: string;
  message: string;
  submitLabel: string;
  submission: RequestSubmission;
  children: ReactNode;
}

/** The first step of turning on sharing, signing in and accepting an invite. */
export function RequestFormScreen({
  title,
  message,
  submitLabel,
  submission,
  children,
}: RequestFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const { discardDialog } = useDiscardGuard(submission.isDirty && !submission.isSubmitting);
  return (
    <StackScreen
      onBack={navigation.goBack}
      footer={<SubmitRequestButton label={submitLabel} submission={submission} />}
    >
      <Introduction title={title} message={message} />
      {children}
      {discardDialog}
    </StackScreen>
  );
}
