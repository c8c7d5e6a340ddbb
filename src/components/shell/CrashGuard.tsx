import { Component, type ReactNode } from 'react';
import Setback from './Setback';

interface Props {
  children: ReactNode;
}

/** The error boundary. It sits below the store, so saving goes on after a crash. */
export default class CrashGuard extends Component<Props> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? (
      <Setback
        title="Something went wrong"
        message="That screen couldn’t be shown. Your shifts and bills are safe."
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
