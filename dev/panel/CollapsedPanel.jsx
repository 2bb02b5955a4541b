import { useState } from 'react';
import { DevPanel } from './DevPanel';

/** The panel at phone width: a tab in the app bar's top margin, which opens it over the app. */
export function CollapsedPanel({ devTools }) {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <button type="button" className="dev-tab" onClick={() => setIsOpen(true)}>
        Dev tools
      </button>
    );
  }
  return (
    <div className="dev-overlay">
      <DevPanel devTools={devTools} onClose={() => setIsOpen(false)} />
    </div>
  );
}
