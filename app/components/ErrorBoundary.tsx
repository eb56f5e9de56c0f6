import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers to remount a subtree that threw while rendering. It touches no stored data. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Header title="Latchwalk" />
        <ScreenScroll>
          <ErrorState
            message="Everything you saved is still on this phone."
            onRetry={() => this.setState({ hasError: false })}
          />
        </ScreenScroll>
      </Screen>
    );
  }
}
