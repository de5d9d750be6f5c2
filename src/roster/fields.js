// The rules for each field of a player, shared by the form and the import.
// A reader takes text and returns { value }, as it would be stored, or { error }.
import {
  MAX_COLLECTION_BYTES,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_ROSTER_PLAYERS,
  RATING,
} from '../config/limits.js';
import { exceedsBytes } from '../utils/bytes.js';
import { jsonOf } from '../utils/json.js';
import { clamp, tenths } from '../utils/numbers.js';
import { formatNumber, formatRating } from '../utils/words.js';
import { findByName, tidyLine, withoutInvisibles } from './names.js';

export const FIELD_LABELS = { name: 'Name', rating: 'Rating', email: 'E-mail', phone: 'Phone', notes: 'Notes' };
export const FIELDS = Object.keys(FIELD_LABELS);

const NO_RATING = /^(|nr|n\/a|unrated|[-–—])$/i;
const EMAIL = /^[^\s@,;:<>()"]+@[^\s@,;:<>()"./]+(\.[^\s@,;:<>()"./]+)+$/;
const MAX_EMAIL_LENGTH = 254;

/** What a decoder leaves where the bytes were not UTF-8. */
export const isDamaged = (text) => text.includes('\ufffd');

const longerThan = (text, limit) => text.length > limit && [...text].length > limit;

export function readName(text) {
  const value = tidyLine(text);
  if (!value) return { error: 'A name is required' };
  return longerThan(value, MAX_NAME_LENGTH) ? { error: `A name has at most ${MAX_NAME_LENGTH} characters` } : { value };
}

/** With `round`, a rating off the 0.1 steps goes to the nearest. Without it that is an error, marked `roundable`. */
export function readRating(text, { round = false } = {}) {
  const typed = tidyLine(text);
  if (NO_RATING.test(typed)) return { value: null };
  const number = /^\d+([.,]\d*)?$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
  if (clamp(number, RATING) !== number) {
    return { error: `A rating is a number from ${formatRating(RATING.min)} to ${formatRating(RATING.max)}` };
  }
  const value = tenths(number) / 10;
  // A spreadsheet may save 3.3 as 3.2999999999999998.
  const onStep = Math.abs(value - number) < 1e-9;
  return onStep || round ? { value } : { error: 'A rating goes in steps of 0.1', roundable: true };
}

export function readEmail(text) {
  const value = tidyLine(text);
  if (!value) return { value: null };
  const valid = value.length <= MAX_EMAIL_LENGTH && EMAIL.test(value);
  return valid ? { value } : { error: 'An e-mail address looks like name@example.com' };
}

const readPhone = (text) => ({ value: tidyLine(text) || null });

function readNotes(text) {
  const value = withoutInvisibles(text).replace(/\r\n?/g, '\n').trim();
  const tooLong = longerThan(value, MAX_NOTES_LENGTH);
  return tooLong ? { error: `Notes have at most ${formatNumber(MAX_NOTES_LENGTH)} characters` } : { value };
}

const READERS = { name: readName, rating: readRating, email: readEmail, phone: readPhone, notes: readNotes };

/** Reads a text for each field. Returns { player, errors, roundable }, with a message in `errors` for each bad field. */
export function readPlayer(texts, { roundRatings } = {}) {
  const result = { player: {}, errors: {}, roundable: false };
  for (const field of FIELDS) {
    const text = texts[field] ?? '';
    const read = isDamaged(text)
      ? { error: 'Retype the damaged character �' }
      : READERS[field](text, { round: roundRatings });
    if (read.error) result.errors[field] = read.error;
    else result.player[field] = read.value;
    if (read.roundable) result.roundable = true;
  }
  return result;
}

/** `readPlayer` for the form, where the name must also be free. `id` is the player being edited. */
export function readPlayerForm(texts, players, id) {
  const result = readPlayer(texts);
  const namesake = result.player.name && findByName(players, result.player.name);
  if (namesake && namesake.id !== id) {
    result.errors.name = `${namesake.name} is already on the roster. Add an initial to tell them apart`;
  }
  return result;
}

export const ratingText = (rating) => (rating === null ? '' : formatRating(rating));

/** The reverse of `readPlayer`. */
export const textsOf = ({ name, rating, email, phone, notes }) => ({
  name,
  rating: ratingText(rating),
  email: email ?? '',
  phone: phone ?? '',
  notes,
});

/** The typed rating moved by some tenths. From a blank or bad one, the first step lands on `start`. */
export function stepRating(text, steps, start) {
  const { value } = readRating(text, { round: true });
  return formatRating(value ? clamp((tenths(value) + steps) / 10, RATING) : start);
}

/** Why a roster cannot be stored, or null. */
export function rosterRefusal(players) {
  if (players.length > MAX_ROSTER_PLAYERS) {
    return `The roster holds at most ${formatNumber(MAX_ROSTER_PLAYERS)} players. Delete some first.`;
  }
  const tooBig = exceedsBytes(jsonOf(players), MAX_COLLECTION_BYTES);
  return tooBig
    ? `The roster would pass ${MAX_COLLECTION_BYTES / 1e6} MB. Delete some players, or shorten notes.`
    : null;
}
