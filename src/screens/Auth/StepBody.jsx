import { View } from 'react-native';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useStyles } from '@hooks/layout/useStyles';
import { StepIntro } from './StepIntro';
import { useKeyboardScroll } from './useKeyboardScroll';

/** The scrolling body of a step. Props other than `children` go to StepIntro. */
export function StepBody({ children, ...introProps }) {
  const styles = useStyles(createStyles);
  const { scrollViewProps, onFormLayout } = useKeyboardScroll();

  return (
    <ScrollBody isPadded={false} contentStyle={styles.body} {...scrollViewProps}>
      <StepIntro {...introProps} />
      <View onLayout={onFormLayout} style={styles.content}>
        {children}
      </View>
    </ScrollBody>
  );
}

function createStyles({ spacing }) {
  return {
    body: { paddingHorizontal: spacing.xl, paddingTop: spacing.xxl },
    content: { gap: spacing.lg, paddingTop: spacing.lg },
  };
}
