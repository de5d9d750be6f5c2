import { removePlayer } from '../engine/index.js';
import { applyRows, rosterRefusal } from '../roster/index.js';
import { Refusal } from '../utils/refusal.js';
import { membersOf, playersById } from './lookups.js';
import { changeSession } from './sessions.js';

function withRoster(club, players) {
  const refusal = rosterRefusal(players);
  if (refusal) throw new Refusal(refusal);
  return { ...club, players };
}

/** Adds the player with this id, or updates them. `fields` are as the roster's readers return them. */
export function savePlayer(club, id, fields, now) {
  const stored = playersById(club.players).get(id);
  const player = { id, createdAt: now, ...stored, ...fields, updatedAt: now };
  return withRoster(
    club,
    stored ? club.players.map((one) => (one === stored ? player : one)) : [...club.players, player],
  );
}

/**
 * Takes whoever is not on the roster out of the groups, and out of the active session's future rounds and links.
 * It also runs at start-up, which finishes a deletion that was cut off between two writes.
 */
export function forgetMissingPlayers(club) {
  const exists = (id) => playersById(club.players).has(id);
  const groups = club.groups.every(({ playerIds }) => playerIds.every(exists))
    ? club.groups
    : club.groups.map((group) => ({ ...group, playerIds: group.playerIds.filter(exists) }));
  const withdraw = (session) =>
    membersOf(session)
      .filter((id) => !exists(id))
      .reduce(removePlayer, session);
  return changeSession(groups === club.groups ? club : { ...club, groups }, withdraw);
}

export const deletePlayer = (club, id) =>
  forgetMissingPlayers({ ...club, players: club.players.filter((player) => player.id !== id) });

/** Returns the new club, and a receipt for the summary and for `undoImport`. */
export function importRows(club, rows, stamps) {
  const { players, addedIds, matchedIds } = applyRows(club.players, rows, stamps);
  const replaced = matchedIds.map((id) => playersById(club.players).get(id));
  return { club: withRoster(club, players), receipt: { addedIds, replaced } };
}

export function undoImport(club, { addedIds, replaced }) {
  const added = new Set(addedIds);
  const kept = club.players.filter(({ id }) => !added.has(id));
  return forgetMissingPlayers({ ...club, players: kept.map((one) => playersById(replaced).get(one.id) ?? one) });
}
