import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

export function SectionHeader({ title, titleColor = 'onSurfaceVariant', detail, actionLabel, onAction, style }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="secondary" weight="semibold" color={titleColor} style={styles.title}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="secondary" weight="medium" color="onSurfaceSubtle" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {onAction && <Button variant="text" size="small" label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 24,
      paddingHorizontal: 2,
      paddingTop: spacing.xs,
    },
    title: { flexGrow: 1, flexShrink: 1 },
    detail: { flexShrink: 1 },
    // The negative margins keep the 44 pt target from making the header taller.
    action: { flexShrink: 1, marginVertical: -spacing.md, marginRight: -spacing.md },
  };
}
