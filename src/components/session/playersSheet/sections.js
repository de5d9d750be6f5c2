// Enough to catch most arrivals without pushing Pause and Resume out of sight.
const ARRIVALS_ON_TOP = 4;

const section = (heading, items) => (items.length ? [{ id: `heading ${heading}`, heading }, ...items] : []);

/**
 * Arranges players, already in name order, for the Players sheet: the likeliest arrivals, the paused, the active,
 * then the rest of the roster. `likely` is a list of sets of ids, likeliest first.
 */
export function arrangeForSession(players, participants, likely) {
  const participantOf = new Map(participants.map((one) => [one.playerId, one]));
  const absent = Array.from({ length: likely.length + 1 }, () => []);
  const here = { active: [], paused: [] };
  for (const player of players) {
    const participant = participantOf.get(player.id);
    if (participant) here[participant.state].push({ id: player.id, participant });
    else absent.at(likely.findIndex((ids) => ids.has(player.id))).push(player);
  }
  const arrivals = absent.flat();
  return [
    ...section('Add a player', arrivals.slice(0, ARRIVALS_ON_TOP)),
    ...section('Paused', here.paused),
    ...section('In this session', here.active),
    ...section('More players to add', arrivals.slice(ARRIVALS_ON_TOP)),
  ];
}
