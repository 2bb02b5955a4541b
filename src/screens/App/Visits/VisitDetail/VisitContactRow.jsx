import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { usePhoneCall } from '@components/organisms/usePhoneCall';

/** Calls the only number at once, and otherwise asks whom to call. `contacts` all have a `phone`. */
export function VisitContactRow({ contacts }) {
  const { t } = useTranslation('visitDetail');
  const { startCall, numberSheet } = usePhoneCall(contacts, t('contact.choose'));
  const [firstContact, ...otherContacts] = contacts;
  const hasChoice = otherContacts.length > 0;

  return (
    <>
      <ListRow
        icon={faUser}
        label={t('contact.label')}
        title={
          hasChoice ? t('contact.andMore', { name: firstContact.name, count: otherContacts.length }) : firstContact.name
        }
        actions={
          <IconButton
            variant="tonal"
            icon={faPhone}
            label={hasChoice ? t('contact.choose') : t('contact.call', { name: firstContact.name })}
            onPress={startCall}
          />
        }
      />
      {numberSheet}
    </>
  );
}
