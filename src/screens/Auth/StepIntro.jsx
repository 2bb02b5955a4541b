import { View } from 'react-native';
import { IconTile } from '@components/atoms/IconTile';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** The icon, heading and explanation at the top of each step between sign-in and the desk. */
export function StepIntro({ icon, tone, title, message }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.intro}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text color="onSurfaceVariant">{message}</Text>
    </View>
  );
}

function createStyles({ spacing }) {
  return { intro: { gap: spacing.sm }, icon: { marginBottom: spacing.sm } };
}
