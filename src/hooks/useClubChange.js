import { useCallback } from 'react';
import { useClubState } from '../context/ClubContext';
import { useToast } from '../context/ToastContext';
import { Refusal } from '../utils/refusal';

/** Returns a function that applies a pure change to the club and says whether it was allowed. A refusal is shown. */
export function useClubChange() {
  const apply = useClubState((state) => state.apply);
  const toast = useToast();
  return useCallback(
    (change) => {
      try {
        apply(change);
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        toast(error.message, { tone: 'warning' });
        return false;
      }
    },
    [apply, toast],
  );
}
