// Brings the store up to date with memory. One flush runs at a time and writes the newest state,
// so an older write never lands over a newer one, and whatever failed goes out with the next.
import { endedIn } from '../../club/history.js';
import { EMPTY_CLUB } from '../../config/defaults.js';
import { MAX_VALUE_BYTES } from '../../config/limits.js';
import { exceedsBytes } from '../../utils/bytes.js';
import { jsonOf } from '../../utils/json.js';
import { succeeds } from '../../utils/promises.js';
import { packSession } from './archive.js';
import { archiveKey, COLLECTIONS, FORMAT_VERSION, isArchiveKey, isOwnKey, VERSION_KEY } from './format.js';

// Characters of ended sessions that stay in `sessions`: a few evenings. Every start reads them, and every score writes them.
export const RECENT_SESSIONS_SIZE = 64_000;

/** The ended sessions that no longer fit among the recent ones, oldest first. */
function overflowOf(sessions) {
  const ended = endedIn(sessions);
  let room = RECENT_SESSIONS_SIZE;
  while (ended.length && (room -= jsonOf(ended.at(-1)).length) >= 0) ended.pop();
  return ended;
}

/** History first and the version last, so that an erase cut off at any key leaves a club that makes sense. */
function erasingOrder(key) {
  if (isArchiveKey(key)) return 0;
  const order = ['sessions', 'groups', 'players', 'settings', VERSION_KEY];
  // A spare key hides the value under its collection's own, so it goes after that.
  return 1 + 2 * order.indexOf(key.split('.')[0]) + Number(key.endsWith('.spare'));
}

/** `entries` say where each collection lives and what is stored there. Each call resolves to whether all is saved. */
export function createWriter(store, entries) {
  let keys = Object.fromEntries(entries.map(({ name, key }) => [name, key]));
  let stored = Object.fromEntries(entries.map(({ name, value }) => [name, value]));
  let versionStored = entries.at(-1).text !== null;
  let wanted = { ...stored };
  let erasing = false;
  let queue = Promise.resolve();
  const archivedIds = new Set();
  const removals = new Set();

  async function write(key, text) {
    if (exceedsBytes(text, MAX_VALUE_BYTES)) throw new Error(`${key} is too large for a phone to read back`);
    await store.setItem(key, text);
  }

  async function erase() {
    const own = (await store.getAllKeys()).filter(isOwnKey);
    await store.multiRemove(own.sort((a, b) => erasingOrder(a) - erasingOrder(b)));
    keys = {};
    stored = { ...EMPTY_CLUB };
    versionStored = false;
    erasing = false;
    removals.clear();
  }

  /** A session is written to the archive before it leaves `sessions`. If there is no room, it stays. */
  async function archiveOverflow(sessions) {
    for (const session of overflowOf(sessions.filter(({ id }) => !archivedIds.has(id)))) {
      if (!(await succeeds(write(archiveKey(session.id), packSession(session))))) return;
      archivedIds.add(session.id);
      stored.sessions = null;
    }
  }

  async function writeCollections(club) {
    const unsaved = () => COLLECTIONS.filter((name) => stored[name] !== club[name]);
    if (!versionStored && unsaved().length) versionStored = await succeeds(write(VERSION_KEY, String(FORMAT_VERSION)));
    const before = unsaved();
    for (const name of before) {
      const value = name === 'sessions' ? club.sessions.filter(({ id }) => !archivedIds.has(id)) : club[name];
      if (await succeeds(write(keys[name] ?? name, jsonOf(value)))) stored[name] = club[name];
    }
    const left = unsaved().length;
    // On a full store, a write that shrank may have made room for one that failed.
    return left > 0 && left < before.length ? writeCollections(club) : left === 0;
  }

  async function flush() {
    // Nothing is written until an erase has finished, or its retry would take the new data too.
    if (erasing && !(await succeeds(erase()))) return false;
    const club = wanted;
    for (const key of [...removals]) if (await succeeds(store.removeItem(key))) removals.delete(key);
    await archiveOverflow(club.sessions);
    return (await writeCollections(club)) && !removals.size;
  }

  function save(club, { erase: eraseFirst = false, removeSessionIds = [] } = {}) {
    wanted = club;
    erasing ||= eraseFirst;
    for (const id of removeSessionIds) removals.add(archiveKey(id));
    queue = queue.then(flush).catch(() => false);
    return queue;
  }

  return { save, idle: () => queue };
}
