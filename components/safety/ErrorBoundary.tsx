import { Component, type ReactNode } from 'react';

interface Props {
  fallback: (recover: () => void) => ReactNode;
  children: ReactNode;
}

/** Replaces the whole app, so that no signal stays on screen after the code behind it has failed. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.failed ? fallback(() => this.setState({ failed: false })) : children;
  }
}
