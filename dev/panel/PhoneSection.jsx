import { usePolledValue } from './usePolledValue';

export function PhoneSection({ devTools, settings }) {
  const { value: openedLinks } = usePolledValue(devTools.getOpenedLinks);
  const lastLink = openedLinks?.at(-1);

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
      <label className="dev-row">
        Camera permission
        <select
          value={settings.cameraPermission}
          onChange={(event) => devTools.setCameraPermission(event.target.value)}
        >
          <option value="granted">Allowed</option>
          <option value="undetermined">Not asked yet</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      {lastLink && (
        <p>
          A phone would have opened {lastLink.type} {lastLink.target?.address ?? lastLink.target}
        </p>
      )}
    </section>
  );
}
