import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { GoBackState } from '@components/molecules/GoBackState';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useMemberWork } from '@hooks/records/useWorkMove';
import { isManager } from '@waydesk/domain';
import { MoveWorkForm } from './MoveWorkForm';

/** Lets a manager hand the visits and tickets of `memberId`, who can be a former member, to colleagues. */
export function MoveWorkScreen({ route: { params } }) {
  const { t } = useTranslation('dispatch');
  const currentMember = useCurrentMember();
  const workQuery = useMemberWork(params.memberId);

  if (workQuery.data && isManager(currentMember)) return <MoveWorkForm key={params.memberId} work={workQuery.data} />;
  return (
    <Screen variant="close" title={t('move.title')}>
      <QueryState query={workQuery}>
        {() => (
          <ScrollBody>
            <GoBackState icon={faLock} title={t('move.managerOnly')} />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
