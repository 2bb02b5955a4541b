import { format } from 'date-fns';
import { usePolledValue } from './usePolledValue';

export function PhoneSection({ devTools, settings }) {
  const { value: openedLinks } = usePolledValue(devTools.getOpenedLinks);
  const lastLink = openedLinks?.at(-1);
  const { value: reminders } = usePolledValue(devTools.getReminders);
  const nextReminder = reminders?.[0];

  return (
    <section>
      <h2>Phone</h2>
      <label className="dev-row">
        Airplane mode
        <input
          type="checkbox"
          role="switch"
          checked={settings.isAirplaneMode}
          onChange={(event) => devTools.setAirplaneMode(event.target.checked)}
        />
      </label>
      <label className="dev-row">
        Location permission
        <select
          value={settings.locationScenario}
          onChange={(event) => devTools.setLocationScenario(event.target.value)}
        >
          <option value="granted">Always</option>
          <option value="foregroundOnly">While using the app</option>
          <option value="approximate">Approximate only</option>
          <option value="denied">Denied</option>
          <option value="servicesOff">Location services off</option>
        </select>
      </label>
      <PermissionSelect
        label="Camera permission"
        value={settings.cameraPermission}
        onChange={devTools.setCameraPermission}
      />
      <PermissionSelect
        label="Notification permission"
        value={settings.notificationPermission}
        onChange={devTools.setNotificationPermission}
      />
      {nextReminder && (
        <div className="dev-row">
          Reminder at {format(nextReminder.triggerMs, 'EEE HH:mm')}: {nextReminder.title}
          <button type="button" onClick={() => devTools.tapReminder(nextReminder.visitId)}>
            Tap
          </button>
        </div>
      )}
      {lastLink && (
        <p>
          A phone would have opened {lastLink.type} {lastLink.target?.address ?? lastLink.target}
        </p>
      )}
    </section>
  );
}

function PermissionSelect({ label, value, onChange }) {
  return (
    <label className="dev-row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        <option value="granted">Allowed</option>
        <option value="undetermined">Not asked yet</option>
        <option value="denied">Denied</option>
      </select>
    </label>
  );
}
