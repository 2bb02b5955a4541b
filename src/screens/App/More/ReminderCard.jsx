import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import { START_LEAD_MINUTES } from '@calculations/reminders';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { SwitchRow } from '@components/molecules/SwitchRow';
import { usePreferences } from '@context/PreferencesContext';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useNotificationPermission } from '@hooks/device/useNotificationPermission';

/** The switch is on only while reminders really arrive. Where the system blocks them, a row leads to its settings. */
export function ReminderCard() {
  const { t } = useTranslation('reminders');
  const { externalLinks } = useServices();
  const { areRemindersOn, updatePreferences } = usePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const openSettings = useAction(() => externalLinks.openSettings());
  const switchReminders = useAction(async (isOn) => {
    await updatePreferences({ areRemindersOn: isOn });
    if (isOn && permission !== 'granted') await requestPermission();
  });

  return (
    <RowGroup>
      {permission === 'denied' ? (
        <ListRow
          leading={<IconTile icon={faBellSlash} tone="red" />}
          title={t('blocked.title')}
          subtitle={t('blocked.message')}
          onPress={openSettings.runAction}
        />
      ) : (
        <SwitchRow
          leading={<IconTile icon={faBell} />}
          label={t('title')}
          subtitle={t('summary', { minutes: START_LEAD_MINUTES })}
          isOn={areRemindersOn && permission === 'granted'}
          onChange={switchReminders.runAction}
        />
      )}
    </RowGroup>
  );
}
