import { OutdatedSignatureNotice } from '@components/organisms/signOff/OutdatedSignatureNotice';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { LateStopNotice } from './LateStopNotice';
import { UnloggedTimeNotice } from './UnloggedTimeNotice';

/** What needs the user's attention, apart from the live notices of VisitLayout. Usually it renders nothing. */
export function VisitNotices({ visit }) {
  return (
    <>
      <RefusedWorkNotice isInTotals={({ visitId }) => visitId === visit.id} hasAction={false} />
      <FailedChanges scope={{ visitId: visit.id }} />
      <Conflicts scope={{ visitId: visit.id }} />
      <LateStopNotice visit={visit} />
      <UnloggedTimeNotice visit={visit} />
      <OutdatedSignatureNotice ticketId={visit.ticketId} />
    </>
  );
}
