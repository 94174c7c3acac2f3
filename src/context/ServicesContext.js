import { createContext, useContext, useEffect } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  const { files } = services;

  useEffect(() => {
    files.clearOutbox().catch((error) => console.warn('Clearing the outbox failed', error));
  }, [files]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}
