import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SyncMark } from '@components/molecules/StatusChips';
import { SectionRows } from '@components/organisms/SectionRows';
import { usePhoneCall } from '@components/organisms/usePhoneCall';
import { useContactLinks } from '@hooks/device/useContactLinks';
import { useContacts } from '@hooks/records/useContacts';
import { ContactSheet } from './ContactSheet';

export function ContactSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { composeEmail } = useContactLinks();
  const contactsQuery = useContacts(customerId);
  const [sheet, setSheet] = useState(null);

  return (
    <>
      <SectionHeader title={t('contact.title')} actionLabel={t('contact.add')} onAction={() => setSheet({})} />
      <SectionRows
        query={contactsQuery}
        resource="contacts"
        emptyIcon={faUser}
        emptyMessage={t('contact.empty')}
        renderRow={(contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            t={t}
            composeEmail={composeEmail}
            onEdit={() => setSheet({ contact })}
          />
        )}
      />
      {sheet && <ContactSheet customerId={customerId} contact={sheet.contact} onDismiss={() => setSheet(null)} />}
    </>
  );
}

function ContactRow({ contact: { name, role, phone, email, syncState }, t, composeEmail, onEdit }) {
  const { startCall, numberSheet } = usePhoneCall([{ phone }]);

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={role || phone || email}
      numberOfLines={2}
      onPress={onEdit}
      accessibilityHint={t('contact.edit')}
      actions={
        <>
          {Boolean(email) && (
            <IconButton
              variant="tonal"
              icon={faEnvelope}
              label={t('detail.email', { name })}
              onPress={() => composeEmail(email)}
            />
          )}
          {Boolean(phone) && (
            <IconButton variant="tonal" icon={faPhone} label={t('detail.call', { name })} onPress={startCall} />
          )}
          {numberSheet}
        </>
      }
    >
      <SyncMark syncState={syncState} />
    </ListRow>
  );
}
