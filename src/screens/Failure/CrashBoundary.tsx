import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { FailureScreen } from '.';

interface State {
  crash: { error: unknown } | null;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        error={crash.error}
        onRetry={() => this.setState({ crash: null })}
      />
    );
  }
}
