import { createContext, useContext } from 'react';

export const ScrollContext = createContext(() => {});

/** Returns `revealView(view)`, which scrolls the enclosing `InputScrollView` to `view`. */
export const useRevealView = () => useContext(ScrollContext);
