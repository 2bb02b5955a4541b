import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@components/molecules/EmptyState';
import { useStyles } from '@hooks/useStyles';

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
  const styles = useStyles(createStyles);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon={faTriangleExclamation}
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        actionLabel={t('states.crashAction')}
        onAction={onReset}
      />
    </View>
  );
}

function createStyles({ colors }) {
  return { screen: { flex: 1, backgroundColor: colors.background } };
}
