import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@components/molecules/ListRow';

/** Opens the maintenance plan that created the visit. */
export function VisitPlanRow({ plan }) {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();

  return (
    <ListRow
      icon={faRepeat}
      label={t('detail.title')}
      title={t(`interval.${plan.intervalUnit}`, { count: plan.intervalCount })}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    />
  );
}
