// The one way to the device's storage. `store` is AsyncStorage, or anything with its calls.
import { forgetMissingPlayers } from '../../club/players.js';
import { unpackSession } from './archive.js';
import { archiveKey, COLLECTIONS } from './format.js';
import { canSetAside, readStore, setAside } from './reading.js';
import { createSurvey } from './survey.js';
import { createWriter } from './writing.js';

/**
 * Resolves to the club and the calls that keep it, or to { problems, setAside } if anything could not be opened.
 * There is no `save` then, so nothing can be written over it. `setAside` is null when only a retry can help.
 */
export async function openStorage(store) {
  const { entries, problems } = await readStore(store);
  if (problems.length) {
    return {
      problems: problems.map(({ name, cause }) => ({ name, cause })),
      setAside: problems.every(canSetAside) ? () => setAside(store, { entries, problems }, Date.now()) : null,
    };
  }

  const writer = createWriter(store, entries);
  const survey = createSurvey(store);
  return {
    club: forgetMissingPlayers(Object.fromEntries(COLLECTIONS.map((name, i) => [name, entries[i].value]))),
    save: writer.save,
    survey: () => writer.idle().then(survey),
    readArchived: async (sessionId) => unpackSession(await store.getItem(archiveKey(sessionId))),
  };
}
