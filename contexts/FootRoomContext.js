import { createContext } from 'react';

/** The room that scrolling content leaves at its end, for the tab bar or the home bar. */
export const FootRoomContext = createContext(0);
