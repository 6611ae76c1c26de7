import { createContext } from 'react';

/** The height that the floating tab bar, the recording bar and the home indicator cover. */
export const TabBarInsetContext = createContext(0);
