import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';

const STEP_COUNT = 2;

export function StepCounter({ number }) {
  const { t } = useTranslation('signOff');
  const { spacing } = useTheme();

  return (
    <Text variant="secondary" color="onAppBarVariant" maxFontSizeMultiplier={1.4} style={{ marginRight: spacing.md }}>
      {t('step', { number, total: STEP_COUNT })}
    </Text>
  );
}
