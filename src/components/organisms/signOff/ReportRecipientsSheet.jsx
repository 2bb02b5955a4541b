import { useTranslation } from 'react-i18next';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { createRecipientsSchema, listChosenRecipients } from '@formatters/input/recipientsSchema';
import { normalizeReportRecipients } from '@waydesk/domain';
import { RecipientFields } from './RecipientFields';

/**
 * Chooses the addresses that get a report, from the customer's contacts or by typing.
 * `onSave(recipients)` can get an empty list unless `isRequired`. Other props go to FormSheet.
 */
export function ReportRecipientsSheet({ customerId, recipients = [], isRequired = false, onSave, ...sheetProps }) {
  const { t } = useTranslation('reportMail');

  return (
    <FormSheet
      title={t('sheet.title')}
      initialValues={{ recipients: normalizeReportRecipients(recipients), email: '' }}
      validationSchema={createRecipientsSchema({ isRequired })}
      submitLabel={t('common:actions.done')}
      onSubmit={(values) => onSave(listChosenRecipients(values))}
      {...sheetProps}
    >
      {(form) => <RecipientFields form={form} customerId={customerId} />}
    </FormSheet>
  );
}
