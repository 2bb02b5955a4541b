import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { OCCURRENCE_LEAD_DAYS } from '@waydesk/domain';
import { PlanDates } from './PlanDates';

/** `preview` comes from `usePlanPreview`. */
export function PlanPreview({ preview: { starts, durationMinutes, isFirstStartPast, lacksTimeZone }, isNew }) {
  const { t } = useTranslation('plans');

  return (
    <>
      <SectionHeader title={t('preview.title')} />
      {isNew && isFirstStartPast && <Notice message={t('preview.pastStart')} />}
      {!starts && <Notice type="neutral" message={t('preview.needsInterval')} />}
      {starts?.length === 0 && <Notice type="warning" message={t('preview.none')} />}
      {starts?.length > 0 && <PlanDates starts={starts} durationMinutes={durationMinutes} />}
      <Text variant="secondary" color="onSurfaceSubtle">
        {t(isNew ? 'leadTime' : 'preview.editEffect', { days: OCCURRENCE_LEAD_DAYS })}
      </Text>
      {lacksTimeZone && <Notice type="warning" message={t('preview.noTimeZone')} />}
    </>
  );
}
