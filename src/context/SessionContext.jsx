import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { createSession } from '@session/createSession';
import { useServices } from './ServicesContext';
import { WorkspaceProvider } from './WorkspaceContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [session] = useState(() => createSession(services));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  // Screens behind the sign-in prompt would lose their records, and unmount their forms with them.
  const [refreshPause] = useState({ isActive: () => session.getState().awaitsDownload, subscribe: session.subscribe });
  const value = useMemo(() => ({ ...state, ...session.commands }), [state, session]);

  useEffect(() => {
    session.commands.restoreSession();
    return () => {
      session.closeSession();
    };
  }, [session]);

  return (
    <SessionContext.Provider value={value}>
      <WorkspaceProvider workspace={state.workspace} refreshPause={refreshPause}>
        {children}
      </WorkspaceProvider>
    </SessionContext.Provider>
  );
}

/** Returns the session's state and commands; see `createSession`. */
export function useSession() {
  return useContext(SessionContext);
}
