import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { ReportRecipientsSheet } from '@components/organisms/signOff/ReportRecipientsSheet';
import { useFormField } from '@hooks/forms/useFormField';
import { useIsTextLarge } from '@hooks/layout/useIsTextLarge';
import { parseEmailAddress } from '@waydesk/domain';

// Leaves the address as much width as possible.
const CHANGE_BUTTON_STYLE = { paddingHorizontal: 4 };

/** The form's `reportRecipients`. The address of `signerContact` is only offered: it counts once the box is ticked. */
export function ReportEmailRow({ customerId, signerContact }) {
  const { t } = useTranslation('signOff');
  const { value: recipients, setValue: setRecipients } = useFormField('reportRecipients');
  const { value: editedRecipients, setValue: setEditedRecipients } = useFormField('editedRecipients');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTextLarge = useIsTextLarge();
  const contactAddress = parseEmailAddress(signerContact?.email ?? '').address;
  const shownRecipients =
    [recipients, editedRecipients].find((list) => list.length > 0) ?? [contactAddress].filter(Boolean);
  const hasAddress = shownRecipients.length > 0;
  const subtitle = shownRecipients.join(', ');

  function toggleReport(isRequested) {
    if (hasAddress) setRecipients(isRequested ? shownRecipients : []);
    else setIsSheetOpen(true);
  }

  function saveRecipients(addresses) {
    setEditedRecipients(addresses, false);
    setRecipients(addresses, false);
  }

  const changeButton = hasAddress && (
    <Button
      variant="text"
      size="small"
      label={t('email.change')}
      onPress={() => setIsSheetOpen(true)}
      style={CHANGE_BUTTON_STYLE}
    />
  );

  return (
    <Card isPadded={false}>
      <CheckboxRow
        label={t('email.label')}
        aria-label={hasAddress ? `${t('email.label')}, ${subtitle}` : t('email.label')}
        subtitle={subtitle}
        isChecked={recipients.length > 0}
        onChange={toggleReport}
        actions={!isTextLarge && changeButton}
      />
      {isTextLarge && changeButton}
      {isSheetOpen && (
        <ReportRecipientsSheet
          customerId={customerId}
          recipients={shownRecipients}
          onSave={saveRecipients}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
