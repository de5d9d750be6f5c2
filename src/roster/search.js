// Finding and ordering players as people expect: case and accents aside.
import { perObject } from '../utils/perObject.js';
import { nameKey } from './names.js';

// Letters whose mark is not a separate accent in Unicode.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ' };
const MARKED_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

export function fold(text) {
  // Most text is plain ASCII, and normalising is slow on a phone.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  const bare = nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
  return bare.replace(MARKED_LETTER, (letter) => PLAIN_LETTERS[letter]);
}

const digitsOf = (text) => text.replace(/\D/g, '');

const searchable = perObject(({ name, email, phone }) => ({
  text: [name, email ?? '', phone ?? ''].map(fold).join('\n'),
  digits: digitsOf(phone ?? ''),
}));

// Numbers are padded so that "Guest 2" comes before "Guest 10".
const sortKey = perObject(({ name }) => fold(name).replace(/\d+/g, (number) => number.padStart(8, '0')));

/** Does ahead of time the work that the first letter typed would otherwise wait for. */
export const prepareSearch = (players) => players.forEach(searchable);

/** Those whose name, e-mail or phone has every word of the query. A phone number is found however it is punctuated. */
export function searchPlayers(players, query) {
  const words = fold(query).split(' ').filter(Boolean);
  if (!words.length) return players;
  const digits = /^[\d\s()+./-]+$/.test(query) ? digitsOf(query) : '';
  return players.filter((player) => {
    const known = searchable(player);
    return digits
      ? known.digits.includes(digits) || known.text.includes(words.join(' '))
      : words.every((word) => known.text.includes(word));
  });
}

/** For players or groups. The same list gives the same array, so every screen shares one sort. */
export const sortByName = perObject((list) =>
  list
    .map((item) => ({ item, key: sortKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item),
);

/** Highest first, and by name among equals. */
export const sortByRating = (players, defaultRating) =>
  sortByName(players)
    .map((player, place) => ({ player, place, rating: player.rating ?? defaultRating }))
    .sort((a, b) => b.rating - a.rating || a.place - b.place)
    .map(({ player }) => player);
