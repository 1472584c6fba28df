import { createContext } from 'react';

/** False in a screen that another screen covers. It works without the router. */
export const ScreenFocusContext = createContext(true);
