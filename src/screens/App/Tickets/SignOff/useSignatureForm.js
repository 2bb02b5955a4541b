import { useRef } from 'react';
import { number, object } from 'yup';
import { useServices } from '@context/ServicesContext';
import { createMessage, createTextSchema } from '@formatters/input/inputSchemas';
import { useForm } from '@hooks/forms/useForm';
import { useSignatureCommands } from '@hooks/records/useSignatures';
import { LIMITS } from '@waydesk/domain';

const signatureSchema = object({
  signerName: createTextSchema({ ...LIMITS.signerName, requiredKey: 'signOff:signer.required' }),
  pointCount: number().min(LIMITS.signaturePointCount.min, createMessage('signOff:pad.required')),
});

/** `padRef` belongs on the SignaturePad. `onSigned(signatureId)` runs once the image and the signature are stored. */
export function useSignatureForm({ draft, onSigned }) {
  const { haptics } = useServices();
  const { signOffTicket } = useSignatureCommands();
  const padRef = useRef(null);
  const form = useForm({
    initialValues: { signerName: '', pointCount: 0 },
    validationSchema: signatureSchema,
    onSubmit: saveSignature,
  });

  async function saveSignature({ signerName }) {
    const imageBase64 = await padRef.current.captureImage();
    const signatureId = await signOffTicket(draft, { signerName, imageBase64 });
    haptics.notifySuccess();
    onSigned(signatureId);
  }

  return { form, padRef };
}
