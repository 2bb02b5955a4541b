import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@components/molecules/TextField';
import { CustomerField } from '@components/organisms/pickers/CustomerField';
import { MemberField } from '@components/organisms/pickers/MemberField';
import { createRequiredSchema, createTextSchema } from '@formatters/input/inputSchemas';
import { LIMITS } from '@waydesk/domain';
import { ChipGroup } from './ChipGroup';
import { buildPriorityOptions } from './ticketOptions';

export const ticketSchema = object({
  customerId: createRequiredSchema('tickets:form.chooseCustomer'),
  title: createTextSchema({ ...LIMITS.ticketTitle, requiredKey: 'tickets:form.titleRequired' }),
  description: createTextSchema(LIMITS.ticketDescription),
});

export function getTicketValues({ customerId, title = '', description = '', priority = 'normal', assigneeId = null }) {
  return { customerId, title, description, priority, assigneeId };
}

/** The fields of a `ticketSchema` form. Without `onCustomerChange(customer)`, the customer is locked. */
export function TicketFields({ form, hasAssignee = true, onCustomerChange }) {
  const { t } = useTranslation('tickets');
  const titleRef = useRef(null);
  const descriptionRef = useRef(null);
  const [titleFocusCount, setTitleFocusCount] = useState(0);

  // The focus waits for the commit that closes the customer's sheet, whose search field has it until then.
  useEffect(() => {
    if (titleFocusCount > 0) titleRef.current.focus();
  }, [titleFocusCount]);

  function changeCustomer(_id, customer) {
    onCustomerChange(customer);
    if (form.values.title === '') setTitleFocusCount((count) => count + 1);
  }

  return (
    <>
      <CustomerField
        name="customerId"
        isDisabled={!onCustomerChange}
        icon={onCustomerChange ? undefined : faLock}
        autoFocusSearch
        onValueChange={changeCustomer}
      />
      <TextField
        ref={titleRef}
        name="title"
        label={t('fields.title')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => descriptionRef.current.focus()}
      />
      <TextField
        ref={descriptionRef}
        name="description"
        label={t('fields.optional', { label: t('fields.description') })}
        lineCount={3}
      />
      <ChipGroup
        title={t('fields.priority')}
        options={buildPriorityOptions(t)}
        value={form.values.priority}
        onChange={(priority) => form.setFieldValue('priority', priority)}
      />
      {hasAssignee && (
        <MemberField name="assigneeId" label={t('fields.assignee')} placeholder={t('words.unassigned')} isClearable />
      )}
    </>
  );
}
