import { faUpRightAndDownLeftFromCenter } from '@fortawesome/free-solid-svg-icons/faUpRightAndDownLeftFromCenter';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { useIsPainted } from '@hooks/layout/useIsPainted';
import { useStyles } from '@hooks/layout/useStyles';
import { SiteMap } from '@map/SiteMap';

const MAP_HEIGHT = 200;
const CARD_OVERLAP = 22;

/** With `isLeading` it spans the top of the screen. The next card overlaps its lower edge. */
export function VisitMapPreview({ visit, pin, path, isLeading }) {
  const { t } = useTranslation('visitDetail');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  // The map's WebView is the slowest part of the screen, so it mounts after the first frame.
  const hasMap = useIsPainted();

  return (
    <View style={[styles.preview, isLeading ? styles.leading : styles.inset]}>
      {hasMap && <SiteMap pin={pin} path={path} address={visit.address} bottomInset={CARD_OVERLAP} />}
      <Touchable
        aria-label={t('map.open')}
        onPress={() => navigation.navigate('VisitMap', { visitId: visit.id })}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.badge}>
          <Icon icon={faUpRightAndDownLeftFromCenter} size={12} color="onSurfaceVariant" />
        </View>
      </Touchable>
    </View>
  );
}

function createStyles({ colors, radii, shadows, spacing }) {
  return {
    // The negative margins cancel the body's padding and gap, and slide the next card over the map's edge.
    preview: {
      height: MAP_HEIGHT,
      marginBottom: -spacing.md - CARD_OVERLAP,
      backgroundColor: colors.surfaceVariant,
    },
    leading: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
    inset: { overflow: 'hidden', borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    badge: {
      ...shadows.card,
      position: 'absolute',
      top: spacing.sm,
      left: spacing.lg,
      padding: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
  };
}
