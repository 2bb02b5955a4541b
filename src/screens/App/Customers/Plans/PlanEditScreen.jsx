import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GoBackState } from '@components/molecules/GoBackState';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useRecordSnapshot } from '@hooks/records/useWorkspaceQuery';
import { isManager } from '@waydesk/domain';
import { PlanForm } from './PlanForm';

/** Edits `planId` of `customerId`, or adds a plan without it. */
export function PlanEditScreen({ route }) {
  const { customerId, planId } = route.params;
  const { t } = useTranslation('plans');
  const customerQuery = useRecordSnapshot('customers', customerId);
  const planQuery = useRecordSnapshot('maintenance-plans', planId);
  // A demotion while the form is open refuses the save, and keeps the input.
  const [canEdit] = useState(isManager(useCurrentMember()));
  const title = t(planId ? 'form.editTitle' : 'form.newTitle');

  if (canEdit && customerQuery.data && (!planId || planQuery.data)) {
    return <PlanForm title={title} customer={customerQuery.data} plan={planQuery.data ?? undefined} />;
  }
  return (
    <Screen variant="close" title={title}>
      {canEdit ? (
        <QueryState query={customerQuery.data ? planQuery : customerQuery} />
      ) : (
        <ScrollBody>
          <GoBackState icon={faLock} title={t('managersOnly')} />
        </ScrollBody>
      )}
    </Screen>
  );
}
