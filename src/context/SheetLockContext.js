import { createContext } from 'react';

/** The enclosing Sheet's `setIsLocked`. */
export const SheetLockContext = createContext(null);
