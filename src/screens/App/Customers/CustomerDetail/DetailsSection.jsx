import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';

export function DetailsSection({ customer: { address, phone } }) {
  const { t } = useTranslation('customers');
  const { externalLinks } = useServices();
  const openInMaps = useAction(() => externalLinks.openInMaps({ address }));

  if (!address && !phone) return null;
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
      </RowGroup>
    </>
  );
}
