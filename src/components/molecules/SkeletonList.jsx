import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Skeleton } from '@components/atoms/Skeleton';
import { useStyles } from '@hooks/layout/useStyles';

export function SkeletonList({ cardCount = 4, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={[styles.list, style]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width="35%" />
          <Skeleton width="80%" height={16} />
          <Skeleton width="55%" />
        </Card>
      ))}
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    list: { flexShrink: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
    card: { gap: spacing.md },
  };
}
