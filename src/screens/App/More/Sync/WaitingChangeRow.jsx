import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faComment } from '@fortawesome/free-solid-svg-icons/faComment';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faFileContract } from '@fortawesome/free-solid-svg-icons/faFileContract';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faSignature } from '@fortawesome/free-solid-svg-icons/faSignature';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { IconTile } from '@components/atoms/IconTile';
import { JoinedRow } from '@components/molecules/JoinedRow';
import { ListRow } from '@components/molecules/ListRow';
import { useChangeFormatters } from '@hooks/formatting/useChangeFormatters';
import { useChangeSubject } from '@hooks/sync/useOperationQueue';
import { WaitingChangeStatus } from './WaitingChangeStatus';

const RESOURCE_ICONS = {
  members: faUser,
  customers: faBuilding,
  contacts: faUser,
  sites: faLocationDot,
  contracts: faFileContract,
  'maintenance-plans': faRepeat,
  tickets: faTicket,
  tasks: faListCheck,
  comments: faComment,
  visits: faRoute,
  'time-entries': faClock,
  costs: faReceipt,
  signatures: faSignature,
  'report-deliveries': faEnvelope,
};

export function WaitingChangeRow({ change, isFirst, isLast }) {
  const { operation, isHeld } = change;

  const { formatChangeTitle } = useChangeFormatters();
  const subject = useChangeSubject(operation);

  return (
    <JoinedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        leading={<IconTile icon={RESOURCE_ICONS[operation.resource]} />}
        title={subject ? formatChangeTitle(operation, subject) : ' '}
        numberOfLines={2}
      >
        <WaitingChangeStatus operation={operation} isHeld={isHeld} />
      </ListRow>
    </JoinedRow>
  );
}
