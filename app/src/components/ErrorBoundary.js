import { Component } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title="Layertally" isRoot={this.props.isRoot}>
        <EmptyState
          icon="warning"
          tone="loss"
          title="This screen could not be shown"
          text="Your saved books are not affected."
        >
          <Button title="Try again" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
