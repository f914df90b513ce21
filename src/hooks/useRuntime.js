import { useContext } from 'react';
import { RuntimeContext } from '../context/RuntimeContext';

/** The result of `createRuntime`: adapters, stores, `api` and session services. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
