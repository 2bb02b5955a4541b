import { useState } from 'react';
import { hideToast } from '@hooks/actions/toast';
import { CustomerSteps } from './CustomerSteps';
import { ReviewStep } from './ReviewStep';
import { ThankYouStep } from './ThankYouStep';

/** All steps share one route, because notices about other work wait while that route is on the stack. */
export function SignOffScreen({ route }) {
  const [excludedIds, setExcludedIds] = useState(null);
  const [draft, setDraft] = useState(null);
  const [signOff, setSignOff] = useState(null);

  function handOver(snapshot) {
    hideToast();
    setDraft(snapshot);
  }

  if (!draft) {
    return (
      <ReviewStep
        ticketId={route.params.ticketId}
        chosenExcludedIds={excludedIds}
        onExcludedIdsChange={setExcludedIds}
        onHandOver={handOver}
      />
    );
  }
  if (!signOff) {
    return <CustomerSteps draft={draft} onSigned={setSignOff} onCancel={() => setDraft(null)} />;
  }
  return <ThankYouStep draft={draft} {...signOff} />;
}
