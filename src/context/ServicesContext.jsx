import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext.Provider value={services}>{children}</ServicesContext.Provider>;
}

/** Returns the device services that the entry point handed to App. */
export function useServices() {
  return useContext(ServicesContext);
}
