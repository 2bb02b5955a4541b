import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useStyles } from '@hooks/layout/useStyles';

/** A pressable row with a figure beside its title, and optionally one beside its detail. `children` go below both. */
export function FigureRow({ leading, title, figure, detail, detailLineCount, detailFigure, onPress, children }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text weight="medium" numberOfLines={2} style={styles.lineText}>
            {title}
          </Text>
          <Text weight="semibold" isTabular>
            {figure}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="onSurfaceSubtle" numberOfLines={detailLineCount} style={styles.lineText}>
            {detail}
          </Text>
          {Boolean(detailFigure) && (
            <Text variant="secondary" color="onSurfaceVariant" isTabular>
              {detailFigure}
            </Text>
          )}
        </View>
        {children}
      </View>
    </Touchable>
  );
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md },
    texts: { flex: 1 },
    line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    // A figure that leaves the text less than this width moves to its own line.
    lineText: { flexGrow: 1, flexBasis: '50%' },
  };
}
