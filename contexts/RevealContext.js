import { noop } from 'es-toolkit';
import { createContext } from 'react';

/** Carries a page's function that scrolls one of its views into sight. */
export const RevealContext = createContext(noop);
