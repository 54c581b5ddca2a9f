import {Component} from 'react';

/** Shows `Fallback` after a render error; its `onRetry` mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {Fallback, children} = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({hasError: false})} />
    ) : (
      children
    );
  }
}
