import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { KeyboardScrollView } from '@components/molecules/KeyboardScrollView';
import { Screen } from '@components/organisms/Screen';
import { useSummaryContent } from '@hooks/formatting/useSummaryContent';
import { useStyles } from '@hooks/layout/useStyles';
import { useContacts } from '@hooks/records/useContacts';
import { ReportEmailRow } from './ReportEmailRow';
import { SignaturePad } from './SignaturePad';
import { SignerField } from './SignerField';
import { SigningFooter } from './SigningFooter';
import { StepCounter } from './StepCounter';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** @param {ReturnType<import('./useSignatureForm').useSignatureForm> & { draft: object }} props */
export function SigningStep({ draft: { ticket, workSummary }, form, padRef }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  // Decided once, because the keyboard can resize the window.
  const [isCompact] = useState(height / fontScale < MIN_REGULAR_WINDOW_HEIGHT);
  const [padKey, setPadKey] = useState(0);
  const { ticketTitle, totalsLine } = useSummaryContent(workSummary);
  const { data: contacts = [] } = useContacts(ticket.customerId);
  const signerContact = contacts.find(({ name }) => name.toLowerCase() === form.values.signerName.trim().toLowerCase());
  const padError = form.touched.drawing && form.errors.drawing;

  function clearPad() {
    form.setFieldTouched('drawing', false, false);
    form.setFieldValue('drawing', null);
    setPadKey(padKey + 1);
  }

  return (
    <Screen
      title={t('title')}
      actions={<StepCounter number={2} />}
      hasOfflineStrip={false}
      footer={<SigningFooter form={form} onClear={clearPad} />}
    >
      {/* The pad takes the spare height, so this scrolls only with the keyboard open or with large text. */}
      <KeyboardScrollView bounces={false} contentContainerStyle={[styles.body, isCompact && styles.compactBody]}>
        <Card accessible style={isCompact && styles.compactTotals}>
          {!isCompact && (
            <Text variant="cardTitle" numberOfLines={2}>
              {ticketTitle}
            </Text>
          )}
          <Text variant="secondary" color="onSurfaceVariant" isTabular>
            {totalsLine}
          </Text>
        </Card>
        <SignerField contacts={contacts} signerContact={signerContact} />
        <SignaturePad
          key={padKey}
          ref={padRef}
          initialDrawing={form.values.drawing}
          caption={t('pad.caption')}
          error={padError ? t(padError.key) : undefined}
          isDisabled={form.isSubmitting}
          onDrawingChange={(drawing) => form.setFieldValue('drawing', drawing)}
        />
        <ReportEmailRow customerId={ticket.customerId} signerContact={signerContact} />
      </KeyboardScrollView>
    </Screen>
  );
}

function createStyles({ spacing }) {
  return {
    body: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    compactBody: { gap: 6, paddingTop: spacing.sm, paddingBottom: spacing.sm },
    compactTotals: { paddingVertical: 6 },
  };
}
