import { useMemo } from 'react';
import { deleteGroup, saveGroup } from '../club/groups';
import { deletePlayer, importRows, savePlayer, undoImport } from '../club/players';
import { newId } from '../services/ids';
import { useClubChange } from './useClubChange';

const now = () => new Date().toISOString();

/** Changes to players and groups. Each returns something falsy if it was refused. */
export function useRosterActions() {
  const changeClub = useClubChange();
  return useMemo(
    () => ({
      /** Returns the player's id. */
      savePlayer: (fields, id = newId()) => changeClub((club) => savePlayer(club, id, fields, now())) && id,
      deletePlayer: (id) => changeClub((club) => deletePlayer(club, id)),
      saveGroup: (fields, id = newId()) => changeClub((club) => saveGroup(club, { id, ...fields })),
      deleteGroup: (id) => changeClub((club) => deleteGroup(club, id)),
      /** Returns the receipt that `undoImport` takes. */
      importRows(rows) {
        let imported;
        changeClub((club) => (imported = importRows(club, rows, { newId, now: now() })).club);
        return imported?.receipt;
      },
      undoImport: (receipt) => changeClub((club) => undoImport(club, receipt)),
    }),
    [changeClub],
  );
}
