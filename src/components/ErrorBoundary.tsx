import i18next from 'i18next';
import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {EmptyState} from './States';

/** Replaces a crashed app with a button that starts it again. Queued writes are in SQLite and survive. */
export class ErrorBoundary extends Component<PropsWithChildren, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={i18next.t('common.crashTitle')}
        hint={i18next.t('common.crashHint')}
        action={{
          label: i18next.t('common.restart'),
          onPress: () => this.setState({hasFailed: false}),
        }}
      />
    );
  }
}
