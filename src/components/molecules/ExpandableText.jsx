import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** Selectable text that starts collapsed when it is long. Props that are not listed go to Text. */
export function ExpandableText({ text, collapsedLineCount = 6, maxUncollapsedLength = 400, ...textProps }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > maxUncollapsedLength || text.split('\n').length > collapsedLineCount * 2;

  return (
    <View style={styles.container}>
      <Text selectable numberOfLines={isCollapsible && !isExpanded ? collapsedLineCount : undefined} {...textProps}>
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
