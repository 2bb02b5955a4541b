import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '@components/molecules/CheckboxRow';
import { Notice } from '@components/molecules/Notice';
import { RowGroup } from '@components/molecules/RowGroup';
import { useFormField } from '@hooks/forms/useFormField';
import { useFormatMemberName } from '@hooks/records/useMembers';

/**
 * Asks whether a change to a visit applies to the rest of its crew, and names those to whom it cannot apply. The form
 * value is a boolean.
 * @param {{ change: 'move'|'cancel', crewVisits: object[], changeableVisits: object[] }} props
 */
export function CrewChoiceField({ name, change, crewVisits, changeableVisits }) {
  const { t } = useTranslation('dispatch');
  const { value, setValue } = useFormField(name);
  const formatMemberName = useFormatMemberName();
  const unchangedVisits = crewVisits.filter((visit) => !changeableVisits.includes(visit));

  function formatText(key, visits) {
    const names = visits.map(({ technicianId }) => formatMemberName(technicianId)).join(', ');
    return t(key, { count: visits.length, names });
  }

  return (
    <>
      {changeableVisits.length > 0 && (
        <RowGroup>
          <CheckboxRow label={formatText(`crew.${change}`, changeableVisits)} isChecked={value} onChange={setValue} />
        </RowGroup>
      )}
      {unchangedVisits.length > 0 && <Notice icon={faUserGroup} message={formatText('crew.stays', unchangedVisits)} />}
    </>
  );
}
