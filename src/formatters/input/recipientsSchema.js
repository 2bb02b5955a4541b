import { array, object } from 'yup';
import { LIMITS, normalizeReportRecipients } from '@waydesk/domain';
import { createEmailSchema, createMessage } from './inputSchemas';

const { max } = LIMITS.reportRecipientCount;

/** An address that is typed counts without having been added to the list. */
export function listChosenRecipients({ recipients, email }) {
  return normalizeReportRecipients([...recipients, email]);
}

/** The form has the ticked `recipients` and a typed `email`, beside which every error appears. */
export function createRecipientsSchema({ isRequired }) {
  return object({
    recipients: array(),
    email: createEmailSchema(LIMITS.email).test('recipientCount', (email, { parent, createError }) => {
      const { length } = listChosenRecipients({ recipients: parent.recipients, email });
      if (length > max) return createError({ message: createMessage('reportMail:sheet.limit', { max }) });
      return length > 0 || !isRequired || createError({ message: createMessage('reportMail:sheet.required') });
    }),
  });
}
