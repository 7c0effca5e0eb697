import { createContext, useContext } from 'react';

export const AppContext = createContext(null);

/** Returns `{ services, settings, database, content }`. It never changes while the app runs. */
export function useApp() {
  return useContext(AppContext);
}
