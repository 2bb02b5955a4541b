import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/layout/useStyles';
import { useImageUri, useThumbnailDownload } from '@hooks/records/useImageUri';
import { listSummaryMediaKeys } from '@waydesk/domain';

export function SignatureImage({ signature }) {
  const { t } = useTranslation('signOff');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { data: uri, errorUpdatedAt } = useImageUri(signature.imageKey, 'signature');
  // Stays true during the retry after each sync, so that the message does not flicker.
  const hasFailed = errorUpdatedAt > 0;
  // Once a signature has been shown, its report works offline.
  useThumbnailDownload(listSummaryMediaKeys(signature.workSummary));

  return (
    <View style={styles.paper}>
      {Boolean(uri) && (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit="contain"
          cachePolicy="none"
          accessible
          accessibilityLabel={t('signature.imageLabel', { name: signature.signerName })}
          style={styles.image}
        />
      )}
      {!uri && !hasFailed && <ActivityIndicator aria-label={t('states.loading')} color={colors.inkSubtle} />}
      {!uri && hasFailed && (
        <Text variant="secondary" color="inkSubtle" align="center" style={styles.message}>
          {t('signature.imageUnavailable')}
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  const height = 160;
  return {
    paper: { justifyContent: 'center', minHeight: height, backgroundColor: colors.paper },
    image: { height },
    message: { padding: spacing.lg },
  };
}
