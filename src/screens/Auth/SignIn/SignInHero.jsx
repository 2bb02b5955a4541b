import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Logo } from '@components/atoms/Logo';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';
import { RouteDrawing } from './RouteDrawing';

const MAX_FONT_SCALE = 1.3;
const MIN_FULL_HERO_WINDOW_HEIGHT = 660;

/** It leaves out the tagline on a short screen, and when the panel below `hasNotices`. */
export function SignInHero({ hasNotices }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const isCompact = hasNotices || height < MIN_FULL_HERO_WINDOW_HEIGHT;

  return (
    <View style={styles.hero}>
      <View style={[styles.brand, isCompact && styles.compactBrand]}>
        <Logo size={isCompact ? 52 : 72} />
        <View style={styles.texts}>
          <Text variant="display" color="onAppBar" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('appName')}
          </Text>
          {!isCompact && (
            <Text color="onAppBarVariant" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.tagline}>
              {t('signIn.tagline')}
            </Text>
          )}
        </View>
      </View>
      <RouteDrawing />
    </View>
  );
}

function createStyles({ spacing }) {
  return {
    hero: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xl },
    brand: { gap: 20, paddingHorizontal: 28, paddingBottom: spacing.md },
    compactBrand: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingBottom: 0 },
    texts: { flexShrink: 1, gap: spacing.sm },
    tagline: { fontSize: 17, lineHeight: 26 },
  };
}
