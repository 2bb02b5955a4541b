import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ReadingStep } from './ReadingStep';
import { SigningStep } from './SigningStep';
import { useConfirmHandBack } from './useConfirmHandBack';
import { useSignatureForm } from './useSignatureForm';

/**
 * The customer reads, then signs. The form lives here, so going back to read keeps its values and the ink.
 * `draft` is a snapshot, so nothing that syncs meanwhile changes what they sign.
 */
export function CustomerSteps({ draft, onSigned, onCancel }) {
  const [isReading, setIsReading] = useState(true);
  const { form, padRef } = useSignatureForm({ draft, onSigned });
  const confirmHandBack = useConfirmHandBack(draft.workSummary.technicianName);

  // Takes the app bar's button and Android's back button, because the screen below shows internal comments.
  usePreventRemove(true, async () => {
    if (form.isSubmitting) return;
    Keyboard.dismiss();
    if (!isReading) setIsReading(true);
    else if (await confirmHandBack({ hasInk: Boolean(form.values.drawing) })) onCancel();
  });

  if (isReading) return <ReadingStep workSummary={draft.workSummary} onContinue={() => setIsReading(false)} />;
  return (
    <FormikProvider value={form}>
      <SigningStep draft={draft} form={form} padRef={padRef} />
    </FormikProvider>
  );
}
