import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { ExpandableText } from '@components/molecules/ExpandableText';
import { useCopyText } from '@hooks/device/useCopyText';
import { useStyles } from '@hooks/layout/useStyles';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 200;

/** A value that someone entered. A long one starts collapsed. */
export function ChangeContent({ label, text, canCopy = true }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  const copy = useCopyText(text);

  return (
    <View style={[styles.container, !canCopy && styles.withoutButton]}>
      <View style={styles.texts}>
        {Boolean(label) && (
          <Text variant="caption" weight="semibold" color="onSurfaceVariant">
            {label}
          </Text>
        )}
        <ExpandableText
          text={text}
          variant="secondary"
          collapsedLineCount={COLLAPSED_LINE_COUNT}
          maxUncollapsedLength={MAX_UNCOLLAPSED_LENGTH}
        />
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
  };
}
