import type {PropsWithChildren, ReactNode} from 'react';
import {Component} from 'react';
import {View} from 'react-native';

import {ErrorState} from './ErrorState';

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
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
      <View className="flex-1 bg-white">
        <ErrorState
          error={this.state.error}
          onRetry={() => this.setState({error: null})}
        />
      </View>
    );
  }
}
