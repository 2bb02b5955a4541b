import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '@components/atoms/IconLabel';
import { ListRow } from '@components/molecules/ListRow';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SyncMark } from '@components/molecules/StatusChips';
import { SectionRows } from '@components/organisms/SectionRows';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember } from '@hooks/records/useMembers';
import { usePlanDetails } from '@hooks/records/usePlans';
import { isManager } from '@waydesk/domain';
import { PlanStatusChip } from '../Plans/PlanStatusChip';

export function PlanSection({ customerId }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const plansQuery = usePlanDetails(customerId);
  const canEdit = isManager(useCurrentMember());

  return (
    <>
      <SectionHeader
        title={t('section.title')}
        actionLabel={t('section.add')}
        onAction={canEdit ? () => navigation.navigate('PlanEdit', { customerId }) : undefined}
      />
      <SectionRows
        query={plansQuery}
        resource="maintenance-plans"
        emptyIcon={faRepeat}
        emptyMessage={t(canEdit ? 'section.empty' : 'section.emptyReadOnly')}
        renderRow={(details) => <PlanRow key={details.plan.id} details={details} />}
      />
    </>
  );
}

function PlanRow({ details: { plan, technician, problems, outlook } }) {
  const { t } = useTranslation('plans');
  const { formatDayAndTime } = useFormatters();
  const navigation = useNavigation();
  const intervalText = t(`interval.${plan.intervalUnit}`, { count: plan.intervalCount });
  const hasNextStart = outlook.nextStart && !plan.isRefused;

  return (
    <ListRow
      icon={faRepeat}
      label={[intervalText, technician?.displayName].filter(Boolean).join(' · ')}
      title={plan.title}
      subtitle={hasNextStart && t('section.next', { start: formatDayAndTime(outlook.nextStart) })}
      numberOfLines={2}
      status={outlook.status !== 'active' && <PlanStatusChip status={outlook.status} />}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      {outlook.status !== 'ended' &&
        problems.map((problem) => (
          <IconLabel
            key={problem}
            icon={faTriangleExclamation}
            label={t(`problem.${problem}.title`)}
            color="amber"
            weight="medium"
            numberOfLines={2}
          />
        ))}
      <SyncMark syncState={plan.syncState} />
    </ListRow>
  );
}
