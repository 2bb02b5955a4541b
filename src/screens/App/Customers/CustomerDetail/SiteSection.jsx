import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { IconLabel } from '@components/atoms/IconLabel';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SyncMark } from '@components/molecules/StatusChips';
import { SelectSheet } from '@components/organisms/overlays/SelectSheet';
import { SectionRows } from '@components/organisms/SectionRows';
import { buildSiteOption } from '@components/organisms/sites/siteOption';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useSites } from '@hooks/records/useSites';
import { SiteSheet } from './SiteSheet';

// A chain can have hundreds of sites. The rest are in a list with search.
const MAX_LISTED_SITE_COUNT = 5;

export function SiteSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const sitesQuery = useSites(customerId);
  const sites = sitesQuery.data ?? [];
  const [sheet, setSheet] = useState(null);
  const [isListOpen, setIsListOpen] = useState(false);

  return (
    <>
      <SectionHeader title={t('site.title')} actionLabel={t('site.add')} onAction={() => setSheet({})} />
      <SectionRows
        query={{ ...sitesQuery, data: sites.slice(0, MAX_LISTED_SITE_COUNT) }}
        resource="sites"
        emptyIcon={faBuilding}
        emptyMessage={t('site.empty')}
        renderRow={(site) => <SiteRow key={site.id} site={site} onEdit={() => setSheet({ site })} />}
      />
      {sites.length > MAX_LISTED_SITE_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t('site.showAll', { total: formatNumber(sites.length) })}
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <SelectSheet
          title={t('site.title')}
          options={sites.map(buildSiteOption)}
          onSelect={(siteId) => setSheet({ site: sites.find(({ id }) => id === siteId) })}
          onDismiss={() => setIsListOpen(false)}
        />
      )}
      {sheet && <SiteSheet customerId={customerId} site={sheet.site} onDismiss={() => setSheet(null)} />}
    </>
  );
}

function SiteRow({ site: { name, address, lat, lng, accessNotes, syncState }, onEdit }) {
  const { t } = useTranslation('customers');
  const styles = useStyles(createStyles);
  const { externalLinks } = useServices();
  const openInMaps = useAction(() => externalLinks.openInMaps({ address, lat, lng }));

  return (
    <ListRow
      leading={<IconTile icon={faBuilding} />}
      title={name}
      subtitle={address}
      numberOfLines={2}
      onPress={onEdit}
      accessibilityHint={t('site.edit')}
      actions={
        <IconButton
          variant="tonal"
          icon={faDiamondTurnRight}
          label={t('site.openInMaps', { name })}
          onPress={openInMaps.runAction}
        />
      }
    >
      {Boolean(accessNotes) && (
        <View style={styles.accessNotes}>
          <IconLabel icon={faKey} label={accessNotes} numberOfLines={3} />
        </View>
      )}
      <SyncMark syncState={syncState} />
    </ListRow>
  );
}

function createStyles({ spacing }) {
  return { accessNotes: { marginTop: spacing.xs } };
}
