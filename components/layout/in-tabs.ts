import { createContext } from 'react';

/** True for a screen that the tab bar or rail lies over. */
export const InTabs = createContext(false);
