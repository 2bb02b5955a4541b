import { useState, useSyncExternalStore } from 'react';
import { PhoneSection } from './PhoneSection';
import { ServerSection } from './ServerSection';
import { SignInSection } from './SignInSection';
import { TimeSection } from './TimeSection';

export function DevPanel({ devTools, onClose }) {
  const settings = useSyncExternalStore(devTools.subscribe, devTools.getSettings);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction(action) {
    setErrorMessage(null);
    try {
      await action();
      onClose?.();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <aside className="dev-panel" aria-label="Dev tools">
      <header>
        <div>
          <h1>Dev tools</h1>
          <p>A simulated phone on the real server</p>
        </div>
        {onClose && (
          <button type="button" onClick={onClose}>
            Close
          </button>
        )}
      </header>
      <SignInSection devTools={devTools} runAction={runAction} />
      <PhoneSection devTools={devTools} settings={settings} />
      <TimeSection devTools={devTools} settings={settings} runAction={runAction} />
      <ServerSection devTools={devTools} runAction={runAction} />
      {errorMessage && (
        <p className="dev-error" role="alert">
          {errorMessage}
        </p>
      )}
    </aside>
  );
}
