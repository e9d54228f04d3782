import {Component, type ReactNode} from 'react';

type Props = {
  fallback: (restart: () => void) => ReactNode;
  children: ReactNode;
};

export class CrashBoundary extends Component<Props, {hasCrashed: boolean}> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError(): {hasCrashed: boolean} {
    return {hasCrashed: true};
  }

  override render(): ReactNode {
    return this.state.hasCrashed
      ? this.props.fallback(() => this.setState({hasCrashed: false}))
      : this.props.children;
  }
}
