import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { ExpandableText } from '@components/molecules/ExpandableText';
import { useStyles } from '@hooks/layout/useStyles';

// On the narrowest phone, the heading cuts off a title of about this length.
const MAX_HEADING_TITLE_LENGTH = 60;

export function DescriptionCard({ ticket: { title, description } }) {
  const styles = useStyles(createStyles);
  const hasLongTitle = title.length > MAX_HEADING_TITLE_LENGTH;

  if (!hasLongTitle && description === '') {
    return null;
  }
  return (
    <Card style={styles.card}>
      {hasLongTitle && (
        <Text selectable weight="semibold">
          {title}
        </Text>
      )}
      {description !== '' && <ExpandableText text={description} />}
    </Card>
  );
}

function createStyles({ spacing }) {
  return { card: { gap: spacing.sm } };
}
