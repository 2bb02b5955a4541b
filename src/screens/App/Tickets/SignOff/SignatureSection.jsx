import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCurrentSignature } from '@calculations/currentSignature';
import { ErrorNotice } from '@components/molecules/ErrorNotice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useSignatures } from '@hooks/records/useSignatures';
import { EarlierRecipients } from '../ReportMail/EarlierRecipients';
import { ReportMailCard } from '../ReportMail/ReportMailCard';
import { SignatureCard } from './SignatureCard';
import { SignedSummarySheet } from './SignedSummarySheet';
import { SignerRow } from './SignerRow';

/** Ticket Detail's signatures. Renders nothing for a ticket that has never been signed. */
export function SignatureSection({ ticket }) {
  const { t } = useTranslation('signOff');

  const { data: signatures = [], error, refetch } = useSignatures(ticket.id);
  const [openSignatureId, setOpenSignatureId] = useState(null);
  const openSignature = signatures.find(({ id }) => id === openSignatureId);
  const currentSignatures = selectCurrentSignatures(signatures, ticket);
  const earlierSignatures = signatures.filter((signature) => !currentSignatures.includes(signature));

  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return (
    <>
      {currentSignatures.length > 0 && <SectionHeader title={t('title')} />}
      {currentSignatures.map((signature) => (
        <Fragment key={signature.id}>
          <SignatureCard signature={signature} onOpenSummary={() => setOpenSignatureId(signature.id)} />
          <ReportMailCard signature={signature} customerId={ticket.customerId} />
        </Fragment>
      ))}
      {earlierSignatures.length > 0 && (
        <>
          <SectionHeader title={t('signature.earlier')} />
          <RowGroup>
            {earlierSignatures.map((signature) => (
              <SignerRow
                key={signature.id}
                signature={signature}
                numberOfLines={2}
                onPress={() => setOpenSignatureId(signature.id)}
              >
                <EarlierRecipients signature={signature} />
              </SignerRow>
            ))}
          </RowGroup>
        </>
      )}
      {openSignature && <SignedSummarySheet signature={openSignature} onDismiss={() => setOpenSignatureId(null)} />}
    </>
  );
}

// A refused signature is not history: it still waits for a decision.
function selectCurrentSignatures(signatures, ticket) {
  const currentSignature = findCurrentSignature(ticket, signatures);
  return signatures.filter((signature) => signature.isRefused || signature === currentSignature);
}
