import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createClubStore } from './clubStore';
import { useToast } from './ToastContext';

const ClubContext = createContext(null);

export function ClubProvider({ children }) {
  const toast = useToast();
  const [store] = useState(() =>
    createClubStore({
      onSaveFailed: (retry) =>
        toast('Could not save; try again', { tone: 'danger', action: { label: 'Retry', run: retry } }),
    }),
  );
  useEffect(() => {
    store.getState().start();
  }, [store]);
  return <ClubContext value={store}>{children}</ClubContext>;
}

export const useClubStore = () => useContext(ClubContext);

/** Reads a part of the store, and renders again only when that part changes. */
export const useClubState = (select) => useStore(useClubStore(), select);

export const useClub = (select) => useClubState((state) => select(state.club));
