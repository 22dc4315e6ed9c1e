// Replaces screens that failed to render. The stores are outside React, so an
// SOS, a trip and queued writes carry on meanwhile.

import { Component, type PropsWithChildren } from 'react';
import { CrashScreen } from '../screens/crash/CrashScreen';

export class CrashBoundary extends Component<
  PropsWithChildren,
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
