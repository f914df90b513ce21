import { useContext, useEffect } from 'react';
import { SheetLockContext } from '../context/SheetLockContext';

/** Keeps the enclosing Sheet open while `isSaving`: closing it would not abort the request, and would hide its error. */
export function useSheetLock(isSaving) {
  const setIsLocked = useContext(SheetLockContext);

  useEffect(() => {
    if (!isSaving) return undefined;
    setIsLocked(true);
    return () => setIsLocked(false);
  }, [isSaving, setIsLocked]);
}
