import {Component} from 'react';
import StartFailure from './StartFailure';

/** A fault in a screen offers a way back instead of a blank page. React needs a class for this. */
export default class CrashBoundary extends Component {
  state = {error: null};

  static getDerivedStateFromError(error) {
    return {error};
  }

  render() {
    return this.state.error ? (
      <StartFailure
        error={{code: 'unknown'}}
        onRetry={() => this.setState({error: null})}
      />
    ) : (
      this.props.children
    );
  }
}
