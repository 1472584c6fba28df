import { Component, type ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScrollContent } from '../../ui/screen';
import { SplashScreenDismisser } from './splash-screen-dismisser';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw during rendering with a screen from which it can be mounted again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <SplashScreenDismisser />
        <ScrollContent>
          <EmptyState
            skyPhases={['dusk']}
            title="Something went wrong"
            message="Everything you have saved is still on this phone."
          >
            <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
