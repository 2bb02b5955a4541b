import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** The frame of a card about the user's own work that waits for their decision. */
export function AttentionCard({ tone, title, chipLabel, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <Card stripeTone={tone} style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <Chip label={chipLabel} tone={tone} />
      </View>
      <Text variant="secondary" color="onSurfaceVariant">
        {message}
      </Text>
      {children}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    title: { flex: 1 },
  };
}
