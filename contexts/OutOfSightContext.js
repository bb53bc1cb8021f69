import { createContext } from 'react';

/** True inside a tab that is not in front, whose controls a keyboard must skip. */
export const OutOfSightContext = createContext(false);
