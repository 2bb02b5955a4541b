import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { IconButton } from '@components/atoms/IconButton';
import { QueryState } from '@components/organisms/QueryState';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { useCurrentMember } from '@hooks/records/useMembers';
import { usePlanDetails } from '@hooks/records/usePlans';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { isManager } from '@waydesk/domain';
import { PlanSummary } from './PlanSummary';
import { PlanVisits } from './PlanVisits';
import { usePlanActions } from './usePlanActions';

export function PlanDetailScreen({ route }) {
  const { t } = useTranslation('plans');
  return (
    <RecordLoader resource="maintenance-plans" recordId={route.params.planId} title={t('detail.title')}>
      {(plan) => <PlanDetail plan={plan} />}
    </RecordLoader>
  );
}

function PlanDetail({ plan }) {
  const { id: planId, customerId } = plan;
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const canEdit = isManager(useCurrentMember());
  const actions = usePlanActions(plan);
  const plansQuery = usePlanDetails(customerId);
  const details = plansQuery.data?.find((candidate) => candidate.plan.id === planId);
  const canStop = canEdit && Boolean(details) && details.outlook.status !== 'ended' && !plan.isRefused;
  const { label, icon, onPress } = plan.paused ? actions.resume : actions.pause;

  function openForm() {
    navigation.navigate('PlanEdit', { customerId, planId });
  }

  return (
    <Screen
      title={t('detail.title')}
      actions={canEdit && <IconButton variant="appBar" icon={faPen} label={t('form.editTitle')} onPress={openForm} />}
      menuItems={canEdit ? [...(canStop ? [actions.end] : []), actions.delete] : undefined}
      footer={
        canStop && <Button variant={plan.paused ? 'primary' : 'tonal'} icon={icon} label={label} onPress={onPress} />
      }
    >
      <QueryState query={{ ...plansQuery, data: details }}>
        {() => (
          <ScrollBody onRefresh={syncNow}>
            <FailedChanges scope={{ planId }} />
            <Conflicts scope={{ planId }} />
            <PlanSummary details={details} onEdit={canEdit ? openForm : undefined} />
            {!plan.isRefused && <PlanVisits plan={plan} outlook={details.outlook} />}
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
