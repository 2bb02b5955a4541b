import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { FailureScreen } from './FailureScreen';

/** Catches and logs a render error. Its button mounts `children` again, which returns the navigator to its first screen. */
export function ErrorBoundary({ onError, children }) {
  const { logger } = useServices();

  function handleError(error) {
    logger.error('render failed', error);
    onError?.();
  }

  return <RenderErrorCatcher onError={handleError}>{children}</RenderErrorCatcher>;
}

class RenderErrorCatcher extends Component {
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

  componentDidCatch(error) {
    this.props.onError(error);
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
