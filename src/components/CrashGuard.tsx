// Catches a fault while drawing, and offers to start the screens again.
import { Component, type ReactNode } from 'react';

import { translator } from '../i18n/translator';
import { reportProblem } from '../reportProblem';
import { ErrorState } from './PageState';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

export class CrashGuard extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportProblem('drawing a screen', error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <ErrorState
          message={translator.t('common.crashed')}
          onRetry={() => this.setState({ hasCrashed: false })}
        />
      </Screen>
    );
  }
}
