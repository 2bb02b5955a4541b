import { useRef, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { useFormatters } from '../formatting/useFormatters';
import { showToast } from './toast';

/** Wraps an async command: calls are ignored while it runs, and a rejection is logged and shown as a toast. */
export function useAction(command) {
  const { logger } = useServices();
  const { formatError } = useFormatters();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...commandArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await command(...commandArguments);
    } catch (error) {
      logger.warn('action failed', error);
      showToast({ type: 'error', message: formatError(error) });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
