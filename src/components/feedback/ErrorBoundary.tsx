import type {PropsWithChildren, ReactNode} from 'react';
import {Component} from 'react';

import {ScreenLayout} from '@/components/layout/ScreenLayout';

import {ErrorState} from './ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<
  PropsWithChildren<{header?: ReactNode}>,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return {error};
  }

  render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <ScreenLayout header={this.props.header} isScrollable={false}>
        <ErrorState
          error={this.state.error}
          onRetry={() => this.setState({error: null})}
        />
      </ScreenLayout>
    );
  }
}
