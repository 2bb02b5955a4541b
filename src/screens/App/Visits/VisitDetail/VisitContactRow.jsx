import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { ActionSheet } from '@components/organisms/overlays/ActionSheet';
import { useContactLinks } from '@hooks/useContactLinks';

/** Calls the only number at once, and otherwise asks whom to call. `contacts` all have a `phone`. */
export function VisitContactRow({ contacts }) {
  const { t } = useTranslation('visitDetail');
  const { callPhone } = useContactLinks();
  const [isChoosing, setIsChoosing] = useState(false);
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
            onPress={() => (hasChoice ? setIsChoosing(true) : callPhone(firstContact.phone))}
          />
        }
      />
      {isChoosing && (
        <ActionSheet
          title={t('contact.choose')}
          items={contacts.map(({ name, role, phone }) => ({
            icon: faPhone,
            label: name,
            description: [role, phone].filter(Boolean).join(' · '),
            onPress: () => callPhone(phone),
          }))}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
