// Lists the archive and measures the store. Only History asks for this, so start-up never pays for it.
import { unpackSummary } from './archive.js';
import { isArchiveKey, isOwnKey } from './format.js';

// In characters. A browser's store is the smallest, at about 5.2 million.
const STORE_SIZE = 5_200_000;
const KEYS_AT_ONCE = 100;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Returns a function that resolves to { summaries, unreadable, fullness }, the last from 0 to 1. */
export function createSurvey(store) {
  // An archived session never changes, so it is read once.
  const known = new Map();

  async function inspect(key) {
    const found = { size: 0, archived: isArchiveKey(key) };
    try {
      const text = await store.getItem(key);
      if (text === null) return { size: 0 };
      found.size = key.length + text.length;
      if (found.archived) known.set(key, Object.assign(found, { summary: unpackSummary(text) }));
    } catch {
      // It stays in the store as it is, and is counted as unreadable.
    }
    return found;
  }

  return async () => {
    const keys = (await store.getAllKeys()).filter(isOwnKey);
    const found = keys.filter((key) => known.has(key)).map((key) => known.get(key));
    const unknown = keys.filter((key) => !known.has(key));
    for (let from = 0; from < unknown.length; from += KEYS_AT_ONCE) {
      // Taps are answered between batches.
      await nextTurn();
      found.push(...(await Promise.all(unknown.slice(from, from + KEYS_AT_ONCE).map(inspect))));
    }
    return {
      summaries: found.flatMap(({ summary }) => summary ?? []),
      unreadable: found.filter(({ archived, summary }) => archived && !summary).length,
      fullness: found.reduce((sum, { size }) => sum + size, 0) / STORE_SIZE,
    };
  };
}
