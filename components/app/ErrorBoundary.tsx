import { Component, type PropsWithChildren } from 'react';

import { EmptyState, Screen, ScrollBody, TabHeader } from '@/components/ui';
import { appStrings } from '@/constants/strings/app';
import { errorStrings } from '@/constants/strings/errors';

/** Replaces a tree that failed to render with a screen from which the user can start again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen header={<TabHeader title={appStrings.name} />}>
        <ScrollBody>
          <EmptyState
            icon="lifebuoy"
            title={errorStrings.crashTitle}
            message={errorStrings.crashMessage}
            action={{
              label: errorStrings.crashAction,
              onPress: () => this.setState({ hasError: false }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
}
