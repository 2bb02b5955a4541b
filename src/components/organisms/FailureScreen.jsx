import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@components/molecules/EmptyState';
import { useStyles } from '@hooks/layout/useStyles';
import { ScrollBody } from './ScrollBody';

/** A full-screen error that needs no navigator. Other props go to EmptyState. */
export function FailureScreen({ onLayout, ...emptyStateProps }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View onLayout={onLayout} style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollBody>
        <EmptyState icon={faTriangleExclamation} {...emptyStateProps} />
      </ScrollBody>
    </View>
  );
}

function createStyles({ colors }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    // The status bar's text is white in both themes.
    statusBar: { backgroundColor: colors.appBar },
  };
}
