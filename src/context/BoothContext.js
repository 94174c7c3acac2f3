import { createContext, useContext } from 'react';

const BoothContext = createContext(null);

export function BoothProvider({ booth, children }) {
  return <BoothContext value={booth}>{children}</BoothContext>;
}

/** Returns the result of `getBooth` for the open hub. Only the hub's tabs have it: overlays take props. */
export function useCurrentBooth() {
  return useContext(BoothContext);
}
