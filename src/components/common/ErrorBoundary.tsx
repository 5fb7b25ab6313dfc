import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Restart mounts the children again, which retries whatever failed to open. Nothing is deleted. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Restarting deletes neither your checklist nor the park data."
        action={{
          label: 'Restart',
          icon: 'restart',
          variant: 'primary',
          onPress: () => this.setState({ hasError: false }),
        }}
      />
    );
  }
}
