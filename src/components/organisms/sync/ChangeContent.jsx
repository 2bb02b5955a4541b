import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { useCopyText } from '@hooks/device/useCopyText';
import { useStyles } from '@hooks/layout/useStyles';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 200;

/** A value that someone entered. A long one starts collapsed. */
export function ChangeContent({ label, text, canCopy = true }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const copy = useCopyText(text);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View style={[styles.container, !canCopy && styles.withoutButton]}>
      <View style={styles.texts}>
        {Boolean(label) && (
          <Text variant="caption" weight="semibold" color="onSurfaceVariant">
            {label}
          </Text>
        )}
        <Text variant="secondary" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {text}
        </Text>
        {isLong && (
          <Button
            variant="text"
            size="small"
            label={t(isExpanded ? 'showLess' : 'showAll')}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </View>
      {canCopy && <IconButton icon={faCopy} label={t('copyText')} variant="text" onPress={copy.runAction} />}
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.background,
    },
    withoutButton: { paddingRight: spacing.md },
    texts: { flex: 1, gap: 2, marginVertical: spacing.sm },
    toggle: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -spacing.sm },
  };
}
