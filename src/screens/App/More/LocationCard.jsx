import { faBatteryHalf } from '@fortawesome/free-solid-svg-icons/faBatteryHalf';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { findLocationProblem } from '@calculations/trackingState';
import { Button } from '@components/atoms/Button';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useLocationPermission } from '@hooks/device/useLocationPermission';
import { useStyles } from '@hooks/layout/useStyles';

const ACCESS_TONES = {
  always: 'green',
  whileUsing: 'green',
  notAsked: 'gray',
  denied: 'red',
  servicesOff: 'red',
  approximate: 'amber',
};

function getLocationAccess(permission) {
  if (permission.areServicesEnabled && permission.foreground === 'undetermined') return 'notAsked';
  return findLocationProblem(permission) ?? (permission.background === 'granted' ? 'always' : 'whileUsing');
}

/** The battery warning, with the current location permission and the way to change it. */
export function LocationCard() {
  const { t } = useTranslation('more');
  const styles = useStyles(createStyles);
  const { permission, canPrompt, requestForeground } = useLocationPermission();
  const { externalLinks } = useServices();
  const requestPermission = useAction(requestForeground);
  const openSettings = useAction(() => externalLinks.openSettings());
  const access = permission && getLocationAccess(permission);

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={faBatteryHalf} tone="amber" />}
        title={t('visitDetail:battery.title')}
        subtitle={t('location.batteryReminder')}
      />
      {access && (
        <ListRow
          leading={<IconTile icon={faLocationDot} tone={ACCESS_TONES[access]} />}
          title={t(`location.${access}.title`)}
          subtitle={t(`location.${access}.message`)}
        >
          {canPrompt && (
            <Button
              variant="tonal"
              size="small"
              label={t('location.allow')}
              onPress={requestPermission.runAction}
              style={styles.allowButton}
            />
          )}
        </ListRow>
      )}
      <ListRow
        leading={<IconTile icon={faGear} />}
        title={t('actions.openSettings')}
        titleColor="primary"
        onPress={openSettings.runAction}
      />
    </RowGroup>
  );
}

function createStyles({ spacing }) {
  return { allowButton: { alignSelf: 'flex-start', marginTop: spacing.sm, paddingHorizontal: spacing.lg } };
}
