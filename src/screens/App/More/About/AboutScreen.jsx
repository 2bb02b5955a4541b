import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Logo } from '@components/atoms/Logo';
import { Text } from '@components/atoms/Text';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useServices } from '@context/ServicesContext';
import { useStyles } from '@hooks/layout/useStyles';
import { CreditRow } from './CreditRow';
import { DiagnosticsRow } from './DiagnosticsRow';

export function AboutScreen() {
  const { t } = useTranslation('more');
  const styles = useStyles(createStyles);
  const { appInfo } = useServices();

  return (
    <Screen title={t('about.title')} hasOfflineStrip={false}>
      <ScrollBody>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text variant="title" style={styles.name}>
            {t('appName')}
          </Text>
          <Text color="onSurfaceVariant">{t('about.version', { version: appInfo.version })}</Text>
        </View>

        <SectionHeader title={t('about.support')} />
        <RowGroup>
          <DiagnosticsRow />
        </RowGroup>

        <SectionHeader title={t('about.mapData')} />
        <RowGroup>
          <CreditRow name="openStreetMap" url="https://www.openstreetmap.org/copyright" />
          <CreditRow name="geoNames" url="https://creativecommons.org/licenses/by/4.0/" />
          <CreditRow name="naturalEarth" url="https://www.naturalearthdata.com/about/terms-of-use/" />
        </RowGroup>

        <SectionHeader title={t('about.software')} />
        <RowGroup>
          <CreditRow name="inter" url="https://openfontlicense.org/" />
          <CreditRow name="fontAwesome" url="https://fontawesome.com/license/free" />
          <CreditRow name="mapLibre" url="https://github.com/maplibre/maplibre-gl-js/blob/main/LICENSE.txt" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

function createStyles({ spacing }) {
  return { brand: { alignItems: 'center', paddingVertical: spacing.lg }, name: { marginTop: spacing.md } };
}
