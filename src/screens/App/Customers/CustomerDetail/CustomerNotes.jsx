import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { IconLabel } from '@components/atoms/IconLabel';
import { ExpandableText } from '@components/molecules/ExpandableText';
import { useStyles } from '@hooks/layout/useStyles';

export function CustomerNotes({ notes }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  if (!notes) return null;
  return (
    <Card style={styles.card}>
      <IconLabel icon={faNoteSticky} label={t('words.notes')} weight="medium" />
      <ExpandableText text={notes} />
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.xs } };
}
