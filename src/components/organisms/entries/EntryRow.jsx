import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@components/atoms/Chip';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SyncChip } from '@components/molecules/StatusChips';
import { useStyles } from '@hooks/layout/useStyles';

/**
 * A time entry or cost. The amount has its own line, so that no length of text can push it out of view.
 * Without `onEdit` the row is read-only.
 */
export function EntryRow({ title, note, detail, amountText, chipLabel, syncState, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const Container = onEdit ? Touchable : View;

  return (
    <Container onPress={onEdit} accessibilityHint={onEdit && t('actions.edit')} style={styles.row}>
      <View style={styles.titleLine}>
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
        {onEdit && <Icon icon={faPen} size={12} style={styles.editIcon} />}
      </View>
      {Boolean(note) && (
        <Text variant="secondary" color="onSurfaceVariant">
          {note}
        </Text>
      )}
      <View style={styles.amountLine}>
        <Text variant="secondary" color="onSurfaceSubtle" style={styles.detail}>
          {detail}
        </Text>
        <Text weight="semibold" align="right" isTabular style={styles.amount}>
          {amountText}
        </Text>
      </View>
      {Boolean(chipLabel || syncState) && (
        <View style={styles.chips}>
          {Boolean(chipLabel) && <Chip label={chipLabel} />}
          <SyncChip syncState={syncState} />
        </View>
      )}
    </Container>
  );
}

function createStyles({ spacing }) {
  return {
    row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    titleLine: { flexDirection: 'row', gap: spacing.md },
    title: { flex: 1 },
    editIcon: { paddingTop: 5 },
    amountLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
    detail: { flexShrink: 1 },
    amount: { flexGrow: 1, flexShrink: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: 2 },
  };
}
