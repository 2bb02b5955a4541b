import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { createDeliveryScript, createRangeMessage } from './mapMessages';

const COORDINATE_DECIMALS = 6;
// A page that keeps ending is given up. The system also ends a healthy one now and then, to free memory.
const MAX_RECENT_RESTART_COUNT = 5;
const RESTART_WINDOW_MS = 120_000;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/**
 * Loads the map page, keeps it showing `sceneMessage` and answers its requests.
 * `status` is 'starting', 'ready' (accepts messages), 'loaded' (has drawn) or 'failed'.
 */
export function useMapPage({ sceneMessage, onPinChange }) {
  const { clock, logger, mapArchives } = useServices();
  const webViewRef = useRef(null);
  const restartTimesRef = useRef([]);
  const [status, setStatus] = useState('starting');
  const [restartCount, setRestartCount] = useState(0);
  const [coverage, setCoverage] = useState({ isInRegion: true, hasWorldLabels: false });
  const pageQuery = useQuery({ queryKey: ['mapPage'], queryFn: () => mapArchives.readPage(), staleTime: Infinity });

  const sendMessage = useCallback((message) => webViewRef.current?.injectJavaScript(createDeliveryScript(message)), []);

  useEffect(() => {
    if (status === 'ready' || status === 'loaded') sendMessage(sceneMessage);
  }, [status, sceneMessage, sendMessage]);

  async function handleMessage({ nativeEvent }) {
    const { type, ...values } = JSON.parse(nativeEvent.data);
    if (type === 'failed') logger.warn('map page failed');
    if (type === 'readRange') sendMessage(await createRangeMessage(mapArchives, values, logger));
    else if (type === 'coverage') setCoverage(values);
    else if (type === 'pinPicked') onPinChange({ lat: roundCoordinate(values.lat), lng: roundCoordinate(values.lng) });
    else setStatus(type);
  }

  function restartPage() {
    logger.info('map page process ended');
    const nowMs = clock.now();
    const recentRestartTimes = restartTimesRef.current.filter((timeMs) => nowMs - timeMs < RESTART_WINDOW_MS);
    restartTimesRef.current = [...recentRestartTimes, nowMs];
    setStatus(recentRestartTimes.length < MAX_RECENT_RESTART_COUNT ? 'starting' : 'failed');
    setRestartCount((count) => count + 1);
  }

  return {
    html: pageQuery.data,
    status: pageQuery.isError ? 'failed' : status,
    coverage,
    restartCount,
    webViewRef,
    sendMessage,
    handleMessage,
    restartPage,
  };
}
