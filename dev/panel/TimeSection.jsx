import { format } from 'date-fns';
import { usePolledValue } from './usePolledValue';

const MINUTE_MS = 60_000;

export function TimeSection({ devTools, settings, runAction }) {
  const { value: nowMs } = usePolledValue(devTools.getNow);

  function advanceClock(minutes) {
    runAction(() => devTools.advanceClock(minutes * MINUTE_MS));
  }

  function replayRoute(fromFraction, toFraction) {
    runAction(() => {
      if (!devTools.services.locationService.isTracking()) throw new Error('GPS is off. Tap Start travel on a visit.');
      return devTools.replayRoute({ fromFraction, toFraction });
    });
  }

  return (
    <section>
      <h2>
        Demo route <small>12.3 km, 21 min</small>
      </h2>
      <div className="dev-buttons">
        <button type="button" onClick={() => replayRoute(0, 1)}>
          Drive route
        </button>
        <button type="button" onClick={() => replayRoute(0, 0.5)}>
          First half
        </button>
        <button type="button" onClick={() => replayRoute(0.5, 1)}>
          Second half
        </button>
      </div>
      <h2>
        Clock <small>{nowMs && format(nowMs, 'EEE d MMM, HH:mm:ss')}</small>
      </h2>
      <div className="dev-buttons">
        <button type="button" onClick={() => advanceClock(5)}>
          +5 min
        </button>
        <button type="button" onClick={() => advanceClock(45)}>
          +45 min
        </button>
        <button type="button" onClick={() => advanceClock(24 * 60)}>
          +1 day
        </button>
        <button type="button" disabled={settings.clockOffsetMs === 0} onClick={() => runAction(devTools.resetClock)}>
          Reset
        </button>
      </div>
    </section>
  );
}
