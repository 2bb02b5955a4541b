import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useAction } from '@hooks/actions/useAction';
import { useLocationPermission } from '@hooks/device/useLocationPermission';

const PERMISSION_PROBLEMS = ['denied', 'approximate'];

/** @param {{problem: ReturnType<import('@calculations/trackingState').findMileageProblem>}} props */
export function MileageNotice({ problem, onEditMileage }) {
  const { t } = useTranslation('visitDetail');
  const { canPrompt, resolveProblem } = useLocationPermission();
  const resolvePermission = useAction(resolveProblem);
  const texts = { title: t(`mileageProblem.${problem}.title`), message: t(`mileageProblem.${problem}.message`) };

  if (PERMISSION_PROBLEMS.includes(problem)) {
    const actionLabel = t(canPrompt ? 'mileage.allowLocation' : 'actions.openSettings');
    return <Notice type="warning" {...texts} actionLabel={actionLabel} onAction={resolvePermission.runAction} />;
  }
  const actionLabel = t(problem === 'incomplete' ? 'mileage.check' : 'mileage.enter');
  return <Notice type="warning" {...texts} actionLabel={actionLabel} onAction={onEditMileage} />;
}
