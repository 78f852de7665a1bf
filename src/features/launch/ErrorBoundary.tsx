import { Component, type ReactNode } from 'react';
import type { Logger } from '../../services/ports/system';

type ErrorBoundaryProps = {
  logger: Logger;
  renderFallback: (retryRender: () => void) => ReactNode;
  children: ReactNode;
};
type ErrorBoundaryState = { hasError: boolean };

/** Sits below the store, so that a render error loses no data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.logger.logError('render', error);
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
