import { useFormikContext } from 'formik';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { useCustomers } from '@hooks/records/useCustomers';
import { getNameKey } from '@waydesk/domain';

/** The name, address and phone of a `customerSchema` form. `customerId` is set when it edits a customer. */
export function CustomerFields({ customerId }) {
  const { t } = useTranslation('customers');
  const addressRef = useRef(null);
  const phoneRef = useRef(null);

  return (
    <>
      <TextField
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => addressRef.current.focus()}
      />
      <DuplicateNameNotice customerId={customerId} />
      <TextField
        ref={addressRef}
        name="address"
        label={t('fields.optional', { label: t('form.address') })}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => phoneRef.current.focus()}
      />
      <TextField ref={phoneRef} name="phone" label={t('fields.optional', { label: t('form.phone') })} inputMode="tel" />
    </>
  );
}

/** Two branches can share a name, so this warns and does not block. */
function DuplicateNameNotice({ customerId }) {
  const { t } = useTranslation('customers');
  const { values, isSubmitting, hasUnsavedInput } = useFormikContext();
  const { data: customers } = useCustomers();
  const otherNames = useMemo(
    () => new Set(customers?.filter(({ id }) => id !== customerId).map(({ name }) => getNameKey(name))),
    [customers, customerId],
  );

  // A customer that this form has just saved would otherwise match itself.
  if (isSubmitting || !hasUnsavedInput() || !otherNames.has(getNameKey(values.name))) return null;
  return <Notice type="warning" message={t('form.duplicateName')} />;
}
