import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

/** Selectable text that starts collapsed when it is long. Props that are not listed go to Text. */
export function ExpandableText({ text, ...textProps }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT * 2;

  return (
    <View style={styles.container}>
      <Text selectable numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined} {...textProps}>
        {text}
      </Text>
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
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    container: { gap: spacing.sm },
    toggle: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
  };
}
