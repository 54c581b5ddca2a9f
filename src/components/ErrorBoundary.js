import {Component} from 'react';

/** After a render error, shows `renderFallback(reset)`; `reset` mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    const {renderFallback, children} = this.props;
    return this.state.hasError ? renderFallback(() => this.setState({hasError: false})) : children;
  }
}
