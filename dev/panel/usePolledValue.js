import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1000;

/** Calls `readValue` every second, and returns its latest result as `{ value }` or `{ error }`. */
export function usePolledValue(readValue) {
  const [result, setResult] = useState({});

  useEffect(() => {
    async function updateResult() {
      try {
        setResult({ value: await readValue() });
      } catch (error) {
        setResult({ error });
      }
    }
    updateResult();
    const intervalId = setInterval(updateResult, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [readValue]);

  return result;
}
