import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';

const MAX_TITLE_COUNT = 3;

/** The other changes that wait together with a refused one, or nothing. */
export function HeldChangeList({ titles }) {
  const { t } = useTranslation('sync');
  if (titles.length === 0) return null;
  const hiddenCount = titles.length - MAX_TITLE_COUNT;
  const lines = [...titles.slice(0, MAX_TITLE_COUNT), hiddenCount > 0 && t('discard.more', { count: hiddenCount })];

  return (
    <View>
      <Text variant="caption" weight="semibold" color="onSurfaceVariant">
        {t('heldWithIt')}
      </Text>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          {`• ${line}`}
        </Text>
      ))}
    </View>
  );
}
