import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { Screen } from '@components/organisms/Screen';
import { useFormatters } from '@hooks/useFormatters';
import { useStyles } from '@hooks/useStyles';
import { SignaturePad } from './SignaturePad';
import { SignerField } from './SignerField';
import { useCancelGuard } from './useCancelGuard';
import { useSignatureForm } from './useSignatureForm';
import { WorkSummaryCard } from './WorkSummaryCard';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
const PAD_HEIGHT = 190;
const COMPACT_PAD_HEIGHT = 136;

/** The customer's screen. `draft` is a snapshot, so nothing that syncs meanwhile changes what they sign. */
export function SigningStep({ draft, onSigned, onCancel }) {
  const { t } = useTranslation('signOff');
  const { formatError } = useFormatters();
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

  function acceptSignature() {
    // The keyboard can cover the pad and its error.
    Keyboard.dismiss();
    form.submit();
  }

  const footer = (
    <>
      {form.submitError && <Notice type="error" message={formatError(form.submitError)} />}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          icon={faEraser}
          label={t('actions.clear')}
          isDisabled={form.isSubmitting}
          onPress={clearPad}
          style={styles.clear}
        />
        <Button
          icon={faCheck}
          label={t('accept')}
          isLoading={form.isSubmitting}
          onPress={acceptSignature}
          style={styles.accept}
        />
      </View>
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen variant="close" title={t('title')} hasOfflineStrip={false} footer={footer}>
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
    buttons: { flexDirection: 'row', gap: spacing.md },
    clear: { flexGrow: 1, flexShrink: 1 },
    accept: { flexGrow: 6, flexShrink: 1 },
  };
}
