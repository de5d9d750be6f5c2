/** What the History list shows of a session. An archived one is stored with it, so the list unpacks nothing. */
export const summaryOf = ({ id, startedAt, participants, rounds }) => ({
  id,
  startedAt,
  players: participants.length,
  rounds: rounds.length,
});

export const endedIn = (sessions) => sessions.filter(({ status }) => status === 'ended');

/** Newest first. A session can be both in memory and in the archive, and is listed once. */
export function historyOf(sessions, archived) {
  const byId = new Map([...archived, ...endedIn(sessions).map(summaryOf)].map((summary) => [summary.id, summary]));
  return [...byId.values()].sort((a, b) => (a.startedAt > b.startedAt ? -1 : Number(a.startedAt < b.startedAt)));
}
