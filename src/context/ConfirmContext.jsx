import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmDialog } from '@components/organisms/overlays/ConfirmDialog';

const ConfirmContext = createContext(null);
const DialogPropsContext = createContext(null);

/** Goes outside the portal host, so that the content of a sheet can call `useConfirm`. */
export function ConfirmProvider({ children }) {
  const [dialogProps, setDialogProps] = useState(null);

  const confirm = useCallback((options) => {
    return new Promise((resolve) => {
      function closeDialog(isConfirmed) {
        setDialogProps(null);
        resolve(isConfirmed);
      }
      setDialogProps({ ...options, onConfirm: () => closeDialog(true), onCancel: () => closeDialog(false) });
    });
  }, []);

  return (
    <ConfirmContext.Provider value={confirm}>
      <DialogPropsContext.Provider value={dialogProps}>{children}</DialogPropsContext.Provider>
    </ConfirmContext.Provider>
  );
}

/** Goes inside the portal host, so that the dialog is drawn above an open sheet. */
export function PendingConfirmDialog() {
  const dialogProps = useContext(DialogPropsContext);
  return dialogProps && <ConfirmDialog {...dialogProps} />;
}

/** Returns `confirm(options)`, which shows a ConfirmDialog with those props and resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
