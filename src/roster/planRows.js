// Decides what each row of an import would do to the roster. Nothing is changed here.
import { FIELDS, isDamaged, readPlayer, rosterRefusal } from './fields.js';
import { SAVE_AS_CSV } from './fileKind.js';
import { keyOf, nameKey } from './names.js';

const MAX_QUOTED_LENGTH = 40;
// An id and a time as long as the real ones, so that the size of the roster comes out right.
const SAMPLE_STAMPS = { newId: () => 'x'.repeat(36), now: new Date(0).toISOString() };

const quoted = (text) => (text.trim() ? ` (found “${text.trim().slice(0, MAX_QUOTED_LENGTH)}”)` : '');

/** An import never erases: a blank keeps the stored value, and the stored spelling of the name stays. */
function matchedRow(stored, player) {
  const changed = FIELDS.filter((field) => field !== 'name' && player[field] && player[field] !== stored[field]);
  return {
    status: 'matched',
    playerId: stored.id,
    player: Object.fromEntries(FIELDS.map((field) => [field, changed.includes(field) ? player[field] : stored[field]])),
    changes: changed.map((field) => ({ field, from: stored[field], to: player[field] })),
  };
}

/** Takes entries { line, texts, fault, unsure }, and returns { rows } or { refusal }. */
export function planRows(entries, players, { roundRatings } = {}) {
  const stored = new Map(players.map((player) => [keyOf(player), player]));
  const firstLine = new Map();

  function outcome({ line, texts, fault }) {
    const error = (reason, extra) => ({ status: 'error', reason, ...extra });
    if (Object.values(texts).some(isDamaged)) return error(`Some text in this row is not UTF-8. ${SAVE_AS_CSV}`);
    if (fault) return error(fault);

    const { player, errors, roundable } = readPlayer(texts, { roundRatings });
    const key = nameKey(player.name ?? '');
    if (firstLine.has(key)) return error(`The same name is in row ${firstLine.get(key)}`);
    if (key) firstLine.set(key, line);

    const reasons = Object.entries(errors).map(([field, message]) => message + quoted(texts[field] ?? ''));
    if (reasons.length) return error(reasons.join('. '), { roundable });
    return stored.has(key) ? matchedRow(stored.get(key), player) : { status: 'new', player };
  }

  const rows = entries.map((entry) => {
    const label = (entry.texts.name ?? '').trim().slice(0, 2 * MAX_QUOTED_LENGTH);
    return { line: entry.line, label, unsure: Boolean(entry.unsure), ...outcome(entry) };
  });
  const refusal = rosterRefusal(applyRows(players, rows, SAMPLE_STAMPS).players);
  return refusal ? { refusal } : { rows };
}

/** The roster after these planned rows, and the ids that they added and matched. */
export function applyRows(players, rows, { newId, now }) {
  const matches = new Map(rows.filter(({ status }) => status === 'matched').map((row) => [row.playerId, row]));
  const kept = players.map((stored) => {
    const match = matches.get(stored.id);
    return match?.changes.length ? { ...stored, ...match.player, updatedAt: now } : stored;
  });
  const added = rows
    .filter(({ status }) => status === 'new')
    .map(({ player }) => ({ id: newId(), ...player, createdAt: now, updatedAt: now }));
  return { players: [...kept, ...added], addedIds: added.map(({ id }) => id), matchedIds: [...matches.keys()] };
}
