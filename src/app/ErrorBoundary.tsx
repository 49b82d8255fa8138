import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {FailureScreen} from './FailureScreen';

interface State {
  hasError: boolean;
}

/** The services live above this boundary, so a running timer and its cues continue after a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  override state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved data is safe, and a running clock is still keeping time."
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}
