// Courts while they are being typed: { id, name, minRating }, both as text.
import { COURTS } from '../config/limits.js';
import { nameKey, ratingText, readName, readRating } from '../roster/index.js';
import { clamp } from '../utils/numbers.js';

export const draftsOf = (courts) =>
  courts.map(({ id, name, minRating }) => ({ id, name, minRating: ratingText(minRating) }));

export const courtsFilledBy = (playerCount) => clamp(Math.floor(playerCount / 4), COURTS);

/** Cuts the list to `count`, or adds courts under the first free names. */
export function resizeDrafts(drafts, count, newId) {
  const resized = drafts.slice(0, clamp(count, COURTS));
  for (let number = resized.length + 1; resized.length < clamp(count, COURTS); number += 1) {
    const name = `Court ${number}`;
    if (!resized.some((draft) => nameKey(draft.name) === nameKey(name)))
      resized.push({ id: newId(), name, minRating: '' });
  }
  return resized;
}

/** Returns { courts, errors }: an { name, minRating } of messages for each draft, and `courts` only if there are none. */
export function readCourts(drafts) {
  const read = drafts.map(({ id, name, minRating }) => ({
    id,
    name: readName(name),
    minRating: readRating(minRating),
  }));
  const keys = drafts.map(({ name }) => nameKey(name));
  const errors = read.map(({ name, minRating }, i) => ({
    name: name.error ?? (keys.indexOf(keys[i]) < i ? 'Another court has this name' : undefined),
    minRating: minRating.error,
  }));
  if (errors.some(({ name, minRating }) => name || minRating)) return { errors };
  return {
    errors,
    courts: read.map(({ id, name, minRating }) => ({ id, name: name.value, minRating: minRating.value })),
  };
}
