import { Component } from 'react';

import FailureView from './FailureView';

/** Catches a render error and offers to draw the app afresh. */
export default class RenderGuard extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onCaught?.();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureView
        title="Something went wrong"
        detail="This screen couldn't be shown. Your places are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
