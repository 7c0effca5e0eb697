import { Component } from 'react';
import { FailureScreen } from './FailureScreen';

export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <FailureScreen
        kind="crash"
        error={error}
        splash={this.props.splash}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
