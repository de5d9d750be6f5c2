// Opening the store, and setting aside what cannot be opened. Nothing unread is treated as empty, or written over.
import { EMPTY_CLUB } from '../../config/defaults.js';
import { succeeds } from '../../utils/promises.js';
import { COLLECTIONS, decode, FORMAT_VERSION, keptKey, SHAPES, spareKey, VERSION_KEY } from './format.js';

const FRESH = { ...EMPTY_CLUB, [VERSION_KEY]: FORMAT_VERSION };

/** Returns { name, key, text, value }, with a `cause` in place of the value if it cannot be used. */
async function readKey(store, name, key) {
  let text;
  try {
    text = await store.getItem(key);
    return { name, key, text, value: text === null ? FRESH[name] : decode(SHAPES[name], text) };
  } catch {
    return { name, key, text, cause: text === undefined ? 'unreadable' : 'damaged' };
  }
}

/** A collection lives under its spare key once its own holds a value that could be neither read nor moved. */
async function readCollection(store, name) {
  const spare = await readKey(store, name, spareKey(name));
  return spare.text === null ? readKey(store, name, name) : spare;
}

const hasSpare = ({ name, key }) => key === name && name !== VERSION_KEY;

/** Returns { entries, problems }, for the collections and then the version. */
export async function readStore(store) {
  const entries = await Promise.all([
    ...COLLECTIONS.map((name) => readCollection(store, name)),
    readKey(store, VERSION_KEY, VERSION_KEY),
  ]);
  const isNewer = entries.at(-1).value > FORMAT_VERSION;
  const problems = isNewer
    ? entries.filter(({ text }) => text !== null).map((entry) => ({ ...entry, cause: 'newer' }))
    : entries.filter(({ cause }) => cause);
  return { entries, problems };
}

export const canSetAside = (problem) => problem.text !== undefined || hasSpare(problem);

/** Copies each value to another key before its own starts afresh. One that cannot be copied stays where it is. */
export async function setAside(store, { entries, problems }, now) {
  const copy = async ({ key, text }) => typeof text === 'string' && succeeds(store.setItem(keptKey(key, now), text));
  // Without its roster a group loses its members, so the groups are kept with it.
  if (problems.some(({ name }) => name === 'players')) await copy(entries.find(({ name }) => name === 'groups'));

  for (const problem of problems) {
    const copied = await copy(problem);
    if (!copied && !hasSpare(problem)) throw new Error(`There is nowhere to keep ${problem.key}`);
    await store.setItem(copied ? problem.key : spareKey(problem.name), JSON.stringify(FRESH[problem.name]));
  }
}
