import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureScreen } from './FailureScreen';

/** Catches a render error. Its button mounts `children` again, which returns the navigator to its first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }

  componentDidCatch() {
    this.props.onError?.();
  }
}

function ErrorFallback({ onReset }) {
  const { t } = useTranslation();

  return (
    <FailureScreen
      title={t('states.crashTitle')}
      message={t('states.crashMessage')}
      actionLabel={t('states.crashAction')}
      onAction={onReset}
    />
  );
}
