import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** @param {{ line: import('@formatters/display/workChangeFormatters').WorkChangeLine, isTotal?: boolean }} props */
export function WorkChangeRow({ line, isTotal = false }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { label, detail, signedText, currentText } = line;
  const kind = getChangeKind(line);
  const caption = [kind !== 'edited' && t(`changes.${kind}`), detail].filter(Boolean).join(' · ');
  const spokenFigures = t(`changes.spoken.${kind}`, { signed: signedText, current: currentText });

  return (
    <View accessible aria-label={[label, spokenFigures, detail].filter(Boolean).join('. ')}>
      <View style={styles.row}>
        <Text variant="secondary" weight={isTotal ? 'semibold' : 'medium'} numberOfLines={3} style={styles.label}>
          {label}
        </Text>
        <View style={styles.figures}>
          {Boolean(signedText) && signedText !== currentText && (
            <Text variant="secondary" color="onSurfaceSubtle" isTabular style={styles.signedFigure}>
              {signedText}
            </Text>
          )}
          {Boolean(currentText) && (
            <Text variant="secondary" weight="semibold" isTabular>
              {currentText}
            </Text>
          )}
        </View>
      </View>
      {caption !== '' && (
        <Text variant="caption" color="onSurfaceSubtle">
          {caption}
        </Text>
      )}
    </View>
  );
}

function getChangeKind({ signedText, currentText }) {
  if (!signedText) return 'added';
  return currentText ? 'edited' : 'removed';
}

function createStyles({ spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    label: { flex: 1 },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      maxWidth: '60%',
    },
    signedFigure: { textDecorationLine: 'line-through' },
  };
}
