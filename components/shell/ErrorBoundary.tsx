import { Component, type ReactNode } from 'react';
import { logError } from '@/utils/errors';

type ErrorBoundaryProps = { renderFallback: (retry: () => void) => ReactNode; children: ReactNode };

/** Catches render errors. Services run outside React, so an SOS and the queue continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    logError('Rendering a screen', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasError: false }));
  }
}
