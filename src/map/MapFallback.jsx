import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/layout/useStyles';

/** Replaces the map on a phone whose WebView has no WebGL. */
export function MapFallback({ pin, address, style }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.fallback, style]}>
      <Icon icon={faLocationDot} size={24} color="primary" />
      {Boolean(address) && (
        <Text variant="cardTitle" align="center" numberOfLines={2}>
          {address}
        </Text>
      )}
      {pin && (
        <Text variant="secondary" color="onSurfaceVariant" isTabular selectable>
          {pin.lat.toFixed(5)}, {pin.lng.toFixed(5)}
        </Text>
      )}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t('map.unavailable')}
      </Text>
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    fallback: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.primaryContainer,
    },
  };
}
