import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { ExpandableText } from '@components/molecules/ExpandableText';
import { useStyles } from '@hooks/layout/useStyles';

/** A labelled text of any length. It lines up with ListRow, but keeps its icon beside the label. */
export function NoteRow({ icon, iconColor, label, text, isPadded = true }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.row, isPadded && styles.padded]}>
      <Icon icon={icon} color={iconColor} style={styles.icon} />
      <View style={styles.texts}>
        <Text variant="caption" color="onSurfaceSubtle">
          {label}
        </Text>
        <ExpandableText text={text} weight="medium" />
      </View>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', gap: spacing.md },
    padded: { paddingHorizontal: spacing.lg, paddingVertical: 11 },
    icon: { width: 20, height: 38, alignItems: 'center', justifyContent: 'center' },
    texts: { flex: 1 },
  };
}
