import { faBuilding } from '@fortawesome/free-solid-svg-icons/faBuilding';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { SyncMark } from '@components/molecules/StatusChips';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { PlanStatusChip } from './PlanStatusChip';

/** A plan's heading, what needs a manager's attention, and its fields. Without `onEdit` it is read-only. */
export function PlanSummary({ details: { plan, technician, site, checklist, problems, outlook }, onEdit }) {
  const { t } = useTranslation('plans');
  const { formatDate, formatDuration } = useFormatters();
  const styles = useStyles(createStyles);
  const { data: customer } = useRecord('customers', plan.customerId);
  const intervalText = t(`interval.${plan.intervalUnit}`, { count: plan.intervalCount });
  const shownProblems = outlook.status === 'ended' ? [] : problems;

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {plan.title}
        </Text>
        <View style={styles.marks}>
          {!plan.isRefused && <PlanStatusChip status={outlook.status} />}
          <SyncMark syncState={plan.syncState} />
          <Text color="onSurfaceVariant" style={styles.customer}>
            {customer?.name}
          </Text>
        </View>
      </View>
      {shownProblems.map((problem) => (
        <Notice
          key={problem}
          type="warning"
          title={t(`problem.${problem}.title`)}
          message={t(`problem.${problem}.message`)}
          actionLabel={t(`problem.${problem}.action`)}
          onAction={onEdit}
        />
      ))}
      <RowGroup>
        <ListRow
          icon={faRepeat}
          label={t('fields.interval')}
          title={`${intervalText} · ${formatDuration(plan.durationMinutes)}`}
        />
        <ListRow
          icon={faUser}
          label={t('fields.technician')}
          title={technician?.displayName ?? t('words.formerMember')}
        />
        <ListRow
          icon={faBuilding}
          label={t('fields.site')}
          title={site?.name ?? t(plan.siteId ? 'fields.unavailable' : 'fields.mainAddress')}
          subtitle={plan.siteId ? site?.address : customer?.address}
        />
        {plan.checklistId && (
          <ListRow
            icon={faListCheck}
            label={t('fields.checklist')}
            title={checklist?.name ?? t('fields.unavailable')}
          />
        )}
        {plan.endDate && (
          <ListRow icon={faFlagCheckered} label={t('fields.endDate')} title={formatDate(plan.endDate)} />
        )}
      </RowGroup>
    </>
  );
}

function createStyles({ spacing }) {
  return {
    heading: { gap: spacing.xs, paddingHorizontal: 2 },
    marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    customer: { flexShrink: 1 },
  };
}
