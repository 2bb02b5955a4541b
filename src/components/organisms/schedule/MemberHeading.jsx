import { memo } from 'react';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Chip } from '@components/atoms/Chip';
import { Text } from '@components/atoms/Text';
import { highlightMatches } from '@components/molecules/SearchMatches';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { useStyles } from '@hooks/layout/useStyles';

const MemoizedAvatar = memo(Avatar);

/**
 * The lines above a member's timeline. `children` follow the summary.
 * @param {{ name: string, summary: string, chip?: { label: string, tone: string }, query?: object }} props
 */
export function MemberHeading({ name, summary, chip, query, children }) {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.heading}>
      {!isTextLarge && <MemoizedAvatar name={name} size={34} />}
      <View style={styles.texts}>
        <View style={isTextLarge ? styles.stackedTitle : styles.title}>
          <Text weight="semibold" numberOfLines={isTextLarge ? 2 : 1} style={styles.name}>
            {highlightMatches(name, query)}
          </Text>
          {chip && <Chip {...chip} />}
        </View>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={isTextLarge ? undefined : 2}>
          {summary}
        </Text>
        {children}
      </View>
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flex: 1 },
    title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
    stackedTitle: { alignItems: 'flex-start', gap: spacing.xs, marginBottom: spacing.xs },
    name: { flexShrink: 1 },
  };
}
