import { StackActions, useNavigation } from '@react-navigation/native';
import { useFailedChanges } from '@hooks/sync/useOperationQueue';
import { FailedChangeCard } from './FailedChangeCard';

/**
 * A card for each refused change, or nothing.
 * @param {{ scope?: import('@repositories/recovery/failedChanges').ChangeScope }} props
 */
export function FailedChanges({ scope }) {
  const navigation = useNavigation();
  const changes = useFailedChanges(scope);

  function openVisit(visitId) {
    const openScreen = scope?.visitId ? StackActions.replace : StackActions.push;
    navigation.dispatch(openScreen('VisitDetail', { visitId }));
  }

  return changes.map((change) => (
    <FailedChangeCard key={change.operation.id} change={change} onVisitCreated={openVisit} />
  ));
}
