import { COURTS } from '../config/limits.js';
import { tenths } from '../utils/numbers.js';
import { Refusal } from '../utils/refusal.js';
import { courtsIn, dropPreview } from './rounds.js';

/** A court's minimum in tenths; 0 for an open court. */
export const floorOf = (court) => tenths(court.minRating ?? 0);

export const accepts = (court, rating) => tenths(rating) >= floorOf(court);

export const highestFirst = (courts) => [...courts].sort((a, b) => floorOf(b) - floorOf(a));

export const nextRoundCourts = (session) => courtsIn(session, { openCourtIds: session.openCourtIds });

/** Adds, removes or changes courts from the next round on. */
export function setCourts(session, courts) {
  if (courts.length < COURTS.min || courts.length > COURTS.max) {
    throw new Refusal(`A session has ${COURTS.min} to ${COURTS.max} courts.`);
  }
  if (JSON.stringify(courts) === JSON.stringify(session.courts)) return session;
  // A round only needs courts of its own once the session's differ from them.
  const rounds = session.rounds.map((round) => ({ courts: session.courts, ...round }));
  return dropPreview({ ...session, courts, rounds, openCourtIds: [] });
}

/** Lifts a court's minimum for the next round only. */
export const openCourt = (session, courtId) =>
  dropPreview({ ...session, openCourtIds: [...(session.openCourtIds ?? []), courtId] });
