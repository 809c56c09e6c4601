import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { StackScreen } from '@/components/StackScreen';
import { ToastProvider } from '@/components/toast/ToastProvider';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Keeps the process, and with it any unsaved change, alive after a rendering error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ToastProvider>
        <StackScreen>
          <EmptyState
            illustration="error"
            title="Something went wrong"
            message="Your books and readings are still on this phone."
            action={{
              label: 'Back to the shelf',
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </StackScreen>
      </ToastProvider>
    );
  }
}
