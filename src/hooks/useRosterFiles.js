import { MAX_IMPORT_BYTES } from '../config/limits';
import { useClubStore } from '../context/ClubContext';
import { useToast } from '../context/ToastContext';
import { exportCsv, fitsOneImport, TOO_LARGE } from '../roster';
import { pickTextFile, shareCsv } from '../services/files';

const EXPORT_NAME = 'pickleball-players.csv';
const TOO_BIG_TO_IMPORT = 'This export is over 1 MB or 2,000 rows. To import it again, split it into parts.';

export function useRosterFiles() {
  const store = useClubStore();
  const toast = useToast();

  /** Resolves to { text } or { refusal }, or to null if the organiser cancels. */
  async function pickFile() {
    try {
      const picked = await pickTextFile(MAX_IMPORT_BYTES);
      return picked?.tooLarge ? { refusal: TOO_LARGE } : picked;
    } catch {
      return { refusal: 'This file could not be opened. Save a copy on this device and choose that.' };
    }
  }

  async function exportFile() {
    const { players } = store.getState().club;
    const text = exportCsv(players);
    try {
      await shareCsv(EXPORT_NAME, text);
      if (!fitsOneImport(players, text)) toast(TOO_BIG_TO_IMPORT, { tone: 'warning' });
    } catch {
      toast('Could not export; try again', { tone: 'danger' });
    }
  }

  return { pickFile, exportFile };
}
