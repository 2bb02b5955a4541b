import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@components/molecules/TextField';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { contactSchema } from '@formatters/input/customerSchemas';
import { showToast } from '@hooks/actions/toast';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useContactCommands } from '@hooks/records/useContacts';

const EDITED_FIELDS = ['name', 'role', 'phone', 'email'];

/** Edits `contact`, or adds one without it. */
export function ContactSheet({ customerId, contact, onDismiss }) {
  const { t } = useTranslation('customers');
  const { createContact, updateContact, deleteContact } = useContactCommands();
  const edit = useRecordEdit('contacts', contact, EDITED_FIELDS);
  const roleRef = useRef(null);
  const emailRef = useRef(null);
  const phoneRef = useRef(null);
  const { name = '', role = '', phone, email } = contact ?? {};
  const nextKeyProps = { autoCorrect: false, enterKeyHint: 'next', submitBehavior: 'submit' };

  function saveContact(values) {
    return contact ? edit.saveEdit(values, updateContact) : createContact(customerId, values);
  }

  async function deleteAndDismiss() {
    await deleteContact(contact);
    onDismiss();
    showToast({ message: t('contact.deleted') });
  }

  return (
    <FormSheet
      title={t(contact ? 'contact.edit' : 'contact.add')}
      initialValues={{ name, role, phone: phone ?? '', email: email ?? '' }}
      validationSchema={contactSchema}
      submitLabel={t('contact.save')}
      onSubmit={saveContact}
      onDismiss={onDismiss}
    >
      <ConcurrentChanges edit={edit} />
      <TextField
        {...nextKeyProps}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        onSubmitEditing={() => roleRef.current.focus()}
      />
      <TextField
        {...nextKeyProps}
        ref={roleRef}
        name="role"
        label={t('fields.optional', { label: t('contact.role') })}
        onSubmitEditing={() => emailRef.current.focus()}
      />
      <TextField
        {...nextKeyProps}
        ref={emailRef}
        name="email"
        label={t('fields.optional', { label: t('contact.email') })}
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => phoneRef.current.focus()}
      />
      <TextField ref={phoneRef} name="phone" label={t('fields.optional', { label: t('form.phone') })} inputMode="tel" />
      {contact && (
        <DeleteButton
          label={t('contact.delete')}
          confirmTitle={t('contact.deleteTitle')}
          confirmMessage={t('contact.deleteMessage', { name: contact.name })}
          onDelete={deleteAndDismiss}
        />
      )}
    </FormSheet>
  );
}
