import { createContext } from 'react';

/** Provided only around the signed-in screens, so that they never render without a user. */
export const UserContext = createContext(null);
