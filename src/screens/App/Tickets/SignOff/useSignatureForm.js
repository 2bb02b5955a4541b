import { useRef } from 'react';
import { mixed, object } from 'yup';
import { countInkPoints } from '@calculations/signatureInk';
import { useServices } from '@context/ServicesContext';
import { createMessage, createTextSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useSignatureCommands } from '@hooks/records/useSignatures';
import { LIMITS } from '@waydesk/domain';

const signatureSchema = object({
  signerName: createTextSchema({ ...LIMITS.signerName, requiredKey: 'signOff:signer.required' }),
  drawing: mixed().nullable().test('enough-ink', createMessage('signOff:pad.required'), hasEnoughInk),
});

// `editedRecipients` keeps what was saved in the sheet while the box is unticked.
const INITIAL_VALUES = { signerName: '', drawing: null, reportRecipients: [], editedRecipients: [] };

function hasEnoughInk(drawing) {
  return Boolean(drawing) && countInkPoints(drawing.ink) >= LIMITS.signaturePointCount.min;
}

/**
 * `padRef` belongs on the SignaturePad. `onSigned({ signatureId, reportRecipients })` runs once the image and the
 * signature are stored.
 */
export function useSignatureForm({ draft, onSigned }) {
  const { haptics } = useServices();
  const { signOffTicket } = useSignatureCommands();
  const padRef = useRef(null);
  const form = useForm({
    initialValues: INITIAL_VALUES,
    validationSchema: signatureSchema,
    onSubmit: saveSignature,
  });

  async function saveSignature({ signerName, reportRecipients }) {
    const imageBase64 = await padRef.current.captureImage();
    const signatureId = await signOffTicket(draft, { signerName, imageBase64, reportRecipients });
    haptics.notifySuccess();
    onSigned({ signatureId, reportRecipients });
  }

  return { form, padRef };
}
