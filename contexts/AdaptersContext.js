import { createContext, use } from 'react';

/** Carries what the entry handed to `App`. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return use(AdaptersContext);
}
