import { Component, type PropsWithChildren } from 'react';
import { i18n } from '../i18n';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
}

/** Replaces children that fail to render with a message, whose button mounts them afresh. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen
        title={i18n.t('renderFailure.title')}
        message={i18n.t('renderFailure.message')}
        action={{
          label: i18n.t('renderFailure.action'),
          onPress: () => this.setState({ hasFailed: false }),
        }}
      />
    );
  }
}
