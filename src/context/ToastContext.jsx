import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { subscribeToToasts } from '@hooks/actions/toast';

const DURATION_MS_BY_TYPE = { success: 2500, info: 5000, error: 6000 };

const ToastContext = createContext(null);
const SetSlotIdsContext = createContext(null);

/** Holds the current toast until it expires, and the ids of the active ToastSlots, oldest first. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [slotIds, setSlotIds] = useState([]);

  useLayoutEffect(() => subscribeToToasts(setToast), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), DURATION_MS_BY_TYPE[toast.type]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <SetSlotIdsContext.Provider value={setSlotIds}>
      <ToastContext.Provider value={toast && { toast, slotId: slotIds.at(-1) }}>{children}</ToastContext.Provider>
    </SetSlotIdsContext.Provider>
  );
}

/** Returns the current toast to the slot that became active last, or to the fallback slot while none is active. */
export function useSlotToast({ isActive, isFallback }) {
  const slotId = useId();
  const setSlotIds = useContext(SetSlotIdsContext);
  const current = useContext(ToastContext);

  useLayoutEffect(() => {
    if (!isActive) return undefined;
    setSlotIds((slotIds) => [...slotIds, slotId]);
    return () => setSlotIds((slotIds) => slotIds.filter((id) => id !== slotId));
  }, [isActive, setSlotIds, slotId]);

  if (!current) return null;
  const isShownHere = current.slotId ? current.slotId === slotId : isFallback;
  return isShownHere ? current.toast : null;
}
