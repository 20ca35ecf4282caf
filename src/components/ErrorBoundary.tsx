import {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

/** Replaces a crash with a restart of the interface. The basket and the sale queue are stored, so both survive it. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Deckle hit a problem"
          message="Your basket and any waiting sales are kept.">
          <Button label="Back to the till" onPress={() => this.setState({hasError: false})} />
        </EmptyState>
      </View>
    );
  }
}
