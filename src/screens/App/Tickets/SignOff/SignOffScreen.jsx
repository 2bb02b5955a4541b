import { useState } from 'react';
import { hideToast } from '@hooks/actions/toast';
import { ReviewStep } from './ReviewStep';
import { SigningStep } from './SigningStep';
import { ThankYouStep } from './ThankYouStep';

/** All three steps share one route, because notices about other work wait while that route is on the stack. */
export function SignOffScreen({ route }) {
  const [draft, setDraft] = useState(null);
  const [signatureId, setSignatureId] = useState(null);

  function handOver(snapshot) {
    hideToast();
    setDraft(snapshot);
  }

  if (!draft) {
    return <ReviewStep ticketId={route.params.ticketId} onHandOver={handOver} />;
  }
  if (!signatureId) {
    return <SigningStep draft={draft} onSigned={setSignatureId} onCancel={() => setDraft(null)} />;
  }
  return <ThankYouStep draft={draft} signatureId={signatureId} />;
}
