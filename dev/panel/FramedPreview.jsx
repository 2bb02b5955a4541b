import { useState } from 'react';
import { DevPanel } from './DevPanel';

export function FramedPreview({ appUrl }) {
  const [devTools, setDevTools] = useState(null);

  function handleLoad(event) {
    const frameDevTools = event.target.contentWindow.waydeskDevTools;
    globalThis.waydeskDevTools = frameDevTools;
    setDevTools(frameDevTools);
  }

  return (
    <div className="dev-stage">
      <iframe className="dev-phone" title="Waydesk" src={appUrl} onLoad={handleLoad} />
      <div className="dev-sidebar">{devTools && <DevPanel devTools={devTools} />}</div>
    </div>
  );
}
