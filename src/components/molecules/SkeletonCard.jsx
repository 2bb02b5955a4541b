import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { Skeleton } from '@components/atoms/Skeleton';
import { useTheme } from '@context/ThemeContext';

/** The loading state of one section of a screen. */
export function SkeletonCard() {
  const { t } = useTranslation();
  const { spacing } = useTheme();

  return (
    <Card accessible role="progressbar" aria-label={t('states.loading')} style={{ gap: spacing.md }}>
      <Skeleton width="70%" />
      <Skeleton width="40%" />
    </Card>
  );
}
