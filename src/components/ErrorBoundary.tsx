import { Component, type ContextType, type ReactNode } from 'react';
import { RuntimeContext } from './hooks/useRuntime';

interface ErrorBoundaryProps {
  /** `retryRender` mounts `children` again. */
  renderFallback: (retryRender: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static override contextType = RuntimeContext;
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof RuntimeContext>)?.services.logger.logError('render', error);
  }

  override render(): ReactNode {
    const { renderFallback, children } = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children;
  }
}
