import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { RowGroup } from '@components/molecules/RowGroup';
import { TextField } from '@components/molecules/TextField';
import { formatEmail } from '@formatters/display/emailText';
import { listChosenRecipients } from '@formatters/input/recipientsSchema';
import { useContacts } from '@hooks/records/useContacts';
import { LIMITS, parseEmailAddress } from '@waydesk/domain';

const { max } = LIMITS.reportRecipientCount;

export function RecipientFields({ form, customerId }) {
  const { t } = useTranslation('reportMail');
  const { data: contacts = [], error, refetch } = useContacts(customerId);
  const { recipients, email } = form.values;
  // An address that is unticked keeps its row.
  const [listedAddresses, setListedAddresses] = useState(recipients);
  const choices = listChoices(contacts, listedAddresses);
  const isFull = recipients.length >= max;

  function setChosen(address, isChosen) {
    setListedAddresses([...listedAddresses, address]);
    form.setFieldValue(
      'recipients',
      isChosen ? [...recipients, address] : recipients.filter((recipient) => recipient !== address),
    );
  }

  async function addTypedAddress() {
    const errors = await form.setFieldTouched('email', true);
    if (errors.email) return;
    const chosenRecipients = listChosenRecipients(form.values);
    setListedAddresses([...listedAddresses, ...chosenRecipients]);
    form.setValues({ recipients: chosenRecipients, email: '' });
    form.setFieldTouched('email', false, false);
  }

  return (
    <>
      {error && <ErrorNotice error={error} onRetry={refetch} />}
      {choices.length > 0 && (
        <RowGroup>
          {choices.map(({ address, name }) => (
            <CheckboxRow
              key={address}
              label={name ?? formatEmail(address)}
              subtitle={name && formatEmail(address)}
              aria-label={name ? `${name}, ${address}` : address}
              isChecked={recipients.includes(address)}
              disabled={isFull && !recipients.includes(address)}
              onChange={(isChosen) => setChosen(address, isChosen)}
            />
          ))}
        </RowGroup>
      )}
      <TextField
        name="email"
        label={t(choices.length > 0 ? 'sheet.otherAddress' : 'sheet.address')}
        hint={t(isFull ? 'sheet.limit' : 'sheet.hint', { max })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitInput}
      />
      {email.trim() !== '' && (
        <Button variant="tonal" size="small" icon={faPlus} label={t('sheet.add')} onPress={addTypedAddress} />
      )}
    </>
  );
}

/** @returns {{ address: string, name?: string }[]} each address once: the contacts' first, then the others */
function listChoices(contacts, otherAddresses) {
  const choices = [
    ...contacts.map(({ name, email }) => ({ name, address: parseEmailAddress(email ?? '').address })),
    ...otherAddresses.map((address) => ({ address })),
  ];
  return choices.filter(
    ({ address }, index) => address && choices.findIndex((choice) => choice.address === address) === index,
  );
}
