import { createContext, useCallback, useContext, useState } from 'react';

const ConfirmContext = createContext(null);
const DialogPropsContext = createContext(null);

/** Goes outside the portal host, so that the content of a sheet can call `useConfirm`. */
export function ConfirmProvider({ children }) {
  const [dialogProps, setDialogProps] = useState(null);

  const confirm = useCallback((options) => {
    return new Promise((resolve) => {
      function closeDialog(result) {
        setDialogProps(null);
        resolve(result);
      }
      setDialogProps({
        ...options,
        onConfirm: () => closeDialog(true),
        onCancel: () => closeDialog(false),
        onAlternative: () => closeDialog(options.alternative.result),
      });
    });
  }, []);

  return (
    <ConfirmContext.Provider value={confirm}>
      <DialogPropsContext.Provider value={dialogProps}>{children}</DialogPropsContext.Provider>
    </ConfirmContext.Provider>
  );
}

/** @returns {object|null} the props of the ConfirmDialog that waits for an answer */
export function usePendingConfirmation() {
  return useContext(DialogPropsContext);
}

/**
 * Returns `confirm(options)`, which shows a ConfirmDialog with those props. It resolves to a boolean, or to the
 * `result` of `options.alternative`.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
