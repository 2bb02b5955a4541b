import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { SyncMark } from '@components/molecules/StatusChips';
import { useStyles } from '@hooks/useStyles';

/** A time entry or cost: text that wraps, beside an amount that stays whole. Without `onEdit` it is read-only. */
export function EntryRow({ amountText, amountNote, syncState, onEdit, children, ...rowProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const amount = (
    <View style={styles.amount}>
      <Text weight="semibold" align="right" isTabular style={styles.amountText}>
        {amountText}
      </Text>
      {Boolean(amountNote) && (
        <Text variant="caption" color="onSurfaceSubtle" align="right">
          {amountNote}
        </Text>
      )}
      <SyncMark syncState={syncState} />
    </View>
  );

  return (
    <ListRow trailing={amount} onPress={onEdit} accessibilityHint={onEdit && t('actions.edit')} {...rowProps}>
      {children}
    </ListRow>
  );
}

function createStyles() {
  return { amount: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' }, amountText: { maxWidth: '100%' } };
}
