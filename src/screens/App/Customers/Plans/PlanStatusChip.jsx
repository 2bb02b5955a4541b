import { useTranslation } from 'react-i18next';
import { Chip } from '@components/atoms/Chip';

const STATUS_TONES = { active: 'green', paused: 'amber', ended: 'gray' };

export function PlanStatusChip({ status }) {
  const { t } = useTranslation('plans');
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
