import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ListRow } from '@components/molecules/ListRow';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useVisitProgressCommands } from '@hooks/records/useVisitProgress';
import { DistanceSheet } from './DistanceSheet';

export function ReturnTripRow({ visit, canEdit }) {
  const { t } = useTranslation('visitDetail');
  const { formatDistance } = useFormatters();
  const { saveReturnMileage } = useVisitProgressCommands();
  const [isEditing, setIsEditing] = useState(false);
  const hasReturnTrip = visit.returnMileageKm !== null;
  const outboundKm = visit.mileageSource ? visit.mileageKm : null;
  const openSheet = canEdit ? () => setIsEditing(true) : undefined;

  const removeReturnTrip = useAction(async () => {
    await saveReturnMileage(visit, null);
    setIsEditing(false);
  });

  return (
    <>
      {hasReturnTrip ? (
        <ListRow
          icon={faRotateLeft}
          label={t('returnTrip.title')}
          title={formatDistance(visit.returnMileageKm)}
          onPress={openSheet}
        />
      ) : (
        <ListRow icon={faRotateLeft} title={t('returnTrip.add')} titleColor="primary" onPress={openSheet} />
      )}
      {isEditing && (
        <DistanceSheet
          visit={visit}
          field="returnMileageKm"
          title={t('returnTrip.title')}
          label={t('returnTrip.distance')}
          hint={outboundKm === null ? undefined : t('returnTrip.hint', { distance: formatDistance(outboundKm) })}
          submitLabel={t('returnTrip.save')}
          distanceKm={visit.returnMileageKm ?? outboundKm}
          footer={
            hasReturnTrip && (
              <Button variant="text" size="small" label={t('returnTrip.remove')} onPress={removeReturnTrip.runAction} />
            )
          }
          onSave={saveReturnMileage}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
