import { useRef, useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { useFormatters } from '../formatting/useFormatters';
import { showToast } from './toast';

/** Wraps an async command: calls are ignored while it runs, and a rejection is logged and shown as a toast. */
export function useActionHandler(command) {
  const { logger } = useServices();
  const { formatError } = useFormatters();
  const isRunningRef = useRef(false);

  return async function runAction(...commandArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await command(...commandArguments);
    } catch (error) {
      logger.warn('action failed', error);
      showToast({ type: 'error', message: formatError(error) });
    } finally {
      isRunningRef.current = false;
    }
  };
}

/** As `useActionHandler`, with `isRunning`, which costs a render at the start and at the end. */
export function useAction(command) {
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useActionHandler(async (...commandArguments) => {
    setIsRunning(true);
    try {
      await command(...commandArguments);
    } finally {
      setIsRunning(false);
    }
  });

  return { runAction, isRunning };
}
