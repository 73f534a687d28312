import { Component, type ReactNode } from 'react';

import { FailureScreen } from '@/components/layout/FailureScreen';

interface ErrorBoundaryState {
  error: unknown;
}

/** After a rendering error, offers to mount its children again. Services keep running meanwhile. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) {
      return this.props.children;
    }
    return <FailureScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
