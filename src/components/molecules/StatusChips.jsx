import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faEquals } from '@fortawesome/free-solid-svg-icons/faEquals';
import { useTranslation } from 'react-i18next';
import { Chip } from '@components/atoms/Chip';
import { IconLabel } from '@components/atoms/IconLabel';
import { PRIORITY_TONES, TICKET_STATUS_TONES, VISIT_STATUS_TONES } from '@themes/statusTones';

export const PRIORITY_ICONS = { low: faChevronDown, normal: faEquals, high: faChevronUp, urgent: faAnglesUp };
const SYNC_STATE_ICONS = { pending: faCloudArrowUp, failed: faCircleExclamation };
const SYNC_STATE_TONES = { pending: 'gray', failed: 'red' };

export function TicketStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip label={t(`ticketStatus.${status}`)} tone={TICKET_STATUS_TONES[status]} />;
}

export function VisitStatusChip({ status, icon }) {
  const { t } = useTranslation();
  return <Chip label={t(`visitStatus.${status}`)} tone={VISIT_STATUS_TONES[status]} icon={icon} />;
}

export function PriorityChip({ priority }) {
  const { t } = useTranslation();
  return <Chip label={t(`priority.${priority}`)} tone={PRIORITY_TONES[priority]} icon={PRIORITY_ICONS[priority]} />;
}

export function PriorityMark({ priority }) {
  const { t } = useTranslation();
  return (
    <IconLabel
      label={t(`priority.${priority}`)}
      color={PRIORITY_TONES[priority]}
      icon={PRIORITY_ICONS[priority]}
      weight="semibold"
    />
  );
}

export function SyncChip({ syncState }) {
  const { t } = useTranslation();
  if (!syncState) {
    return null;
  }
  return (
    <Chip label={t(`syncState.${syncState}`)} tone={SYNC_STATE_TONES[syncState]} icon={SYNC_STATE_ICONS[syncState]} />
  );
}

export function SyncMark({ syncState }) {
  // Nearly every row has none, and then mounts no hook.
  return syncState ? <UnsentMark syncState={syncState} /> : null;
}

function UnsentMark({ syncState }) {
  const { t } = useTranslation();
  return (
    <IconLabel
      variant="caption"
      label={t(`syncState.${syncState}`)}
      color={SYNC_STATE_TONES[syncState]}
      icon={SYNC_STATE_ICONS[syncState]}
    />
  );
}
