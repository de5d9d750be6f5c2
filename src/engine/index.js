// The rotation engine. Each call takes a session as plain JSON, changes nothing it is given, and keeps no state.
// Time, ids and randomness come in as arguments. A change that the rules forbid throws a Refusal.
export { emptyRestrictedCourts, timesPartnered, unequalTime } from './advice.js';
export { isCoherent } from './coherence.js';
export { confirmRound, isUntouched, undoConfirm } from './confirm.js';
export { openCourt, setCourts } from './courts.js';
export { freeCourtOffer, joiningNext, startOnFreeCourt, substitute, substitutesFor } from './currentRound.js';
export { previewRound, whyNoRound } from './draw.js';
export {
  activeIn,
  addPlayer,
  addPlayers,
  canLink,
  linkPartners,
  participantOf,
  partnerInForce,
  pausePlayer,
  removePlayer,
  resumePlayer,
  unlinkPartners,
} from './participants.js';
export { offShare, playingTime } from './playingTime.js';
export { benchedOutOfTurn, cancelRest, gamesPossible, requestRest, swapPlayers } from './preview.js';
export {
  countedRounds,
  courtOf,
  currentOf,
  dropPreview,
  nextRoundNumber,
  playersIn,
  previewOf,
  sameMatchups,
} from './rounds.js';
export { hasResult, hasScore, setScore, winnerOf } from './scores.js';
export { endSession, startSession } from './session.js';
export { sessionStats, statsById } from './stats.js';
export { isTicking, pauseTimers, remainingMs, resetTimers, startTimers, wasTimed } from './timers.js';
