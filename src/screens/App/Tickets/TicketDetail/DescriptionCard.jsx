import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

// On the narrowest phone, the heading cuts off a title of about this length.
const MAX_HEADING_TITLE_LENGTH = 60;
const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

export function DescriptionCard({ ticket: { title, description } }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLongTitle = title.length > MAX_HEADING_TITLE_LENGTH;
  const isCollapsible =
    description.length > MAX_UNCOLLAPSED_LENGTH || description.split('\n').length > COLLAPSED_LINE_COUNT * 2;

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
      {description !== '' && (
        <Text selectable numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {description}
        </Text>
      )}
      {isCollapsible && (
        <Button
          variant="text"
          size="small"
          label={t(isExpanded ? 'detail.showLess' : 'detail.showMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { gap: spacing.sm },
    toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
  };
}
