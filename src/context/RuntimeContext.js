import { createContext } from 'react';

export const RuntimeContext = createContext(null);
