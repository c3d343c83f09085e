import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Safelight couldn't show that screen. Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
