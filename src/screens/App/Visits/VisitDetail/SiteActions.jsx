import { faDiamondTurnRight } from '@fortawesome/free-solid-svg-icons/faDiamondTurnRight';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { CallButton } from './CallButton';
import { useOpenInMaps } from './useOpenInMaps';
import { useVisitContacts } from './useVisitContacts';

/** Navigate and Call, each where the visit has an address or a number for it. */
export function SiteActions({ visit }) {
  const { t } = useTranslation('visitDetail');
  const openInMaps = useOpenInMaps(visit);
  const contacts = useVisitContacts(visit);
  if (!openInMaps && contacts.length === 0) return null;

  return (
    <ButtonRow>
      {openInMaps && (
        <Button variant="tonal" size="small" icon={faDiamondTurnRight} label={t('navigate')} onPress={openInMaps} />
      )}
      {contacts.length > 0 && <CallButton contacts={contacts} />}
    </ButtonRow>
  );
}
