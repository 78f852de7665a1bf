import { createContext } from 'react';

/** `false` inside a screen that is mounted but not shown, where loops and clocks stop. */
export const ScreenFocusContext = createContext(true);
