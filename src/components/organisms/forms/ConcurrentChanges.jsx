import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { IconLabel } from '@components/atoms/IconLabel';
import { ChangeContent } from '@components/organisms/sync/ChangeContent';
import { useStyles } from '@hooks/layout/useStyles';

/** What has changed in a form's fields since it was opened, or nothing. `edit` comes from `useRecordEdit`. */
export function ConcurrentChanges({ edit: { concurrentChanges } }) {
  const { t } = useTranslation('sync');
  const styles = useStyles(createStyles);
  if (concurrentChanges.length === 0) return null;

  return (
    <Card fillTone="amber" role="alert" style={styles.card}>
      <IconLabel
        icon={faCodeCompare}
        label={t('concurrentEdit.title')}
        color="amber"
        weight="semibold"
        numberOfLines={2}
      />
      {concurrentChanges.map(({ field, label, text }) => (
        <ChangeContent key={field} label={t('conflict.current', { field: label })} text={text} />
      ))}
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.sm, padding: spacing.md } };
}
