import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 240;

export function DetailsSection({ customer: { address, phone, notes } }) {
  const { t } = useTranslation('customers');
  const { externalLinks } = useServices();
  const openInMaps = useAction(() => externalLinks.openInMaps({ address }));
  const [areNotesExpanded, setAreNotesExpanded] = useState(false);
  const areNotesLong = notes.length > MAX_UNCOLLAPSED_LENGTH || notes.split('\n').length > COLLAPSED_LINE_COUNT;

  if (!address && !phone && !notes) return null;
  return (
    <>
      <SectionHeader title={t('detail.details')} />
      <RowGroup>
        {Boolean(address) && (
          <ListRow
            icon={faLocationDot}
            label={t('form.address')}
            title={address}
            actions={
              <IconButton
                variant="tonal"
                icon={faDiamondTurnRight}
                label={t('detail.openInMaps')}
                onPress={openInMaps.runAction}
              />
            }
          />
        )}
        {Boolean(phone) && <ListRow icon={faPhone} label={t('form.phone')} title={phone} />}
        {Boolean(notes) && (
          <ListRow
            icon={faNoteSticky}
            label={t('words.notes')}
            title={notes}
            numberOfLines={areNotesLong && !areNotesExpanded ? COLLAPSED_LINE_COUNT : undefined}
          />
        )}
        {areNotesLong && (
          <Button
            variant="text"
            size="small"
            label={t(areNotesExpanded ? 'detail.showLess' : 'detail.showMore')}
            onPress={() => setAreNotesExpanded(!areNotesExpanded)}
          />
        )}
      </RowGroup>
    </>
  );
}
