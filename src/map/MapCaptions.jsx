import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';

const STREET_LICENSE_URL = 'https://www.openstreetmap.org/copyright';
const WORLD_LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The attribution that the map data's licences require, and the note shown outside the street map's region. */
export function MapCaptions({ isInRegion, hasWorldLabels, hasLinks }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.captions}>
      {!isInRegion && <Caption label={t('map.outsideRegion')} />}
      <View style={styles.attributions}>
        {hasWorldLabels && <Caption label={t('map.worldAttribution')} url={hasLinks && WORLD_LICENSE_URL} />}
        <Caption label={t('map.streetAttribution')} url={hasLinks && STREET_LICENSE_URL} />
      </View>
    </View>
  );
}

function Caption({ label, url }) {
  const { externalLinks } = useServices();
  const styles = useStyles(createStyles);
  const openLink = useAction(() => externalLinks.openUrl(url));
  const caption = (
    <View style={styles.caption}>
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.3} style={styles.captionText}>
        {label}
      </Text>
    </View>
  );

  if (!url) return caption;
  return (
    <Touchable role="link" onPress={openLink.runAction} style={styles.link}>
      {caption}
    </Touchable>
  );
}

function createStyles({ colors, radii, sizes, spacing }) {
  return {
    captions: {
      position: 'absolute',
      top: 6,
      right: 6,
      left: 6,
      flexDirection: 'column-reverse',
      alignItems: 'flex-end',
      gap: spacing.xs,
      pointerEvents: 'box-none',
    },
    attributions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.xs },
    link: { minHeight: sizes.touchTarget },
    caption: { paddingHorizontal: 6, borderRadius: radii.small, backgroundColor: colors.surface },
    captionText: { fontSize: 11 },
  };
}
