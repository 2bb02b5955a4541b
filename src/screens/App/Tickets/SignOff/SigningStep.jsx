import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useStyles } from '@hooks/layout/useStyles';
import { SignaturePad } from './SignaturePad';
import { SignerField } from './SignerField';
import { SigningFooter } from './SigningFooter';
import { useCancelGuard } from './useCancelGuard';
import { useSignatureForm } from './useSignatureForm';
import { WorkSummaryCard } from './WorkSummaryCard';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
const PAD_HEIGHT = 190;
const COMPACT_PAD_HEIGHT = 136;

/** The customer's screen. `draft` is a snapshot, so nothing that syncs meanwhile changes what they sign. */
export function SigningStep({ draft, onSigned, onCancel }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  // Decided once: a pad that became smaller would cut off its strokes.
  const [isCompact] = useState(height / fontScale < MIN_REGULAR_WINDOW_HEIGHT);
  const [padKey, setPadKey] = useState(0);
  const { form, padRef } = useSignatureForm({ draft, onSigned });
  const padError = form.touched.pointCount && form.errors.pointCount;
  useCancelGuard({ hasInk: form.values.pointCount > 0, isSaving: form.isSubmitting, onCancel });

  function clearPad() {
    form.setFieldTouched('pointCount', false, false);
    setPadKey(padKey + 1);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        variant="close"
        title={t('title')}
        hasOfflineStrip={false}
        footer={<SigningFooter form={form} onClear={clearPad} />}
      >
        <View style={[styles.body, isCompact && styles.compactBody]}>
          <WorkSummaryCard workSummary={draft.workSummary} isScrollable />
          <SignerField customerId={draft.ticket.customerId} />
          <SignaturePad
            key={padKey}
            ref={padRef}
            height={isCompact ? COMPACT_PAD_HEIGHT : PAD_HEIGHT}
            caption={t(isCompact ? 'pad.compactCaption' : 'pad.caption')}
            error={padError ? t(padError.key) : undefined}
            isDisabled={form.isSubmitting}
            onPointCountChange={(pointCount) => form.setFieldValue('pointCount', pointCount)}
          />
          {!isCompact && <Notice message={t('confirmation')} />}
        </View>
      </Screen>
    </FormikProvider>
  );
}

function createStyles({ spacing }) {
  return {
    // With the keyboard open the summary shrinks first, and then the pad is clipped, so the name stays in view.
    body: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
    compactBody: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  };
}
