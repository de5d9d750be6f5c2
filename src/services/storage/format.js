// Format version 1: the keys, and the shape of each value. docs/storage.md describes it.
import * as v from 'valibot';
import { DEFAULT_SETTINGS, EMPTY_CLUB } from '../../config/defaults.js';
import { COURTS, GAME_MINUTES, MAX_SCORE, RATING } from '../../config/limits.js';
import { isCoherent } from '../../engine/index.js';

export const FORMAT_VERSION = 1;
export const VERSION_KEY = 'formatVersion';
// In the order they are written. The roster goes first, because start-up mends the others to agree with it.
export const COLLECTIONS = Object.keys(EMPTY_CLUB);

const ARCHIVE_PREFIX = 'sessions.archive.';
export const archiveKey = (sessionId) => ARCHIVE_PREFIX + sessionId;
export const isArchiveKey = (key) => key.startsWith(ARCHIVE_PREFIX);
export const spareKey = (collection) => `${collection}.spare`;
export const keptKey = (key, now) => `${key}.kept.${now}`;

/** A browser's store is shared with whatever else is served from the same origin. */
export const isOwnKey = (key) =>
  [VERSION_KEY, ...COLLECTIONS].some(
    (name) => key === name || (key.startsWith(name) && /^\.(archive\.|kept\.|spare)/.test(key.slice(name.length))),
  );

const text = v.string();
const texts = v.array(text);
const time = v.pipe(
  text,
  v.check((value) => !Number.isNaN(Date.parse(value))),
);
const whole = v.pipe(v.number(), v.integer());
const within = (schema, { min, max }) => v.pipe(schema, v.minValue(min), v.maxValue(max));
const rating = within(v.number(), RATING);
const minutes = within(whole, GAME_MINUTES);
const score = v.nullable(within(whole, { min: 0, max: MAX_SCORE }));
const team = v.strictTuple([text, text]);

// Loose objects keep the fields that they do not name, so saving never strips one.
const player = v.looseObject({
  id: text,
  name: v.pipe(text, v.nonEmpty()),
  rating: v.nullable(rating),
  email: v.nullable(text),
  phone: v.nullable(text),
  notes: text,
});

const settings = v.looseObject({
  defaultRating: rating,
  defaultGameMinutes: minutes,
  timerSound: v.boolean(),
  theme: v.optional(v.picklist(['dark', 'light']), DEFAULT_SETTINGS.theme),
});

const courts = v.pipe(
  v.array(v.looseObject({ id: text, name: text, minRating: v.nullable(rating) })),
  v.minLength(COURTS.min),
);

const participant = v.looseObject({
  playerId: text,
  state: v.picklist(['active', 'paused']),
  joinedRound: whole,
  partnerId: v.nullable(text),
  gamesPlayed: whole,
  sitOuts: whole,
  credits: v.optional(v.array(v.looseObject({ games: whole, sitOuts: whole, afterRound: whole, awaySince: whole }))),
  pausedAfterRound: v.optional(whole),
});

const game = v.looseObject({
  courtId: text,
  teamA: team,
  teamB: team,
  scoreA: score,
  scoreB: score,
  timerStartedAt: v.nullable(time),
  elapsedMs: v.number(),
  timerStoppedAt: v.optional(time),
});

const requests = { restIds: v.optional(texts), openCourtIds: v.optional(texts) };

const round = v.looseObject({
  index: whole,
  status: v.picklist(['preview', 'current', 'done']),
  games: v.array(game),
  sitOutIds: texts,
  courts: v.optional(courts),
  drawnSitOutIds: v.optional(texts),
  ...requests,
});

export const sessionShape = v.pipe(
  v.looseObject({
    id: text,
    startedAt: time,
    endedAt: v.nullable(time),
    status: v.picklist(['active', 'ended']),
    scoring: v.boolean(),
    gameMinutes: minutes,
    courts,
    participants: v.array(participant),
    // The engine relies on a round's index being its place, from 1.
    rounds: v.pipe(
      v.array(round),
      v.mapItems((one, place) => ({ ...one, index: place + 1 })),
    ),
    groupIds: v.optional(texts),
    ...requests,
  }),
  v.check(isCoherent),
);

export const archiveShape = v.object({
  version: v.literal(FORMAT_VERSION),
  summary: v.object({ id: text, startedAt: time, players: whole, rounds: whole }),
  data: text,
});

export const SHAPES = {
  [VERSION_KEY]: v.pipe(whole, v.minValue(1)),
  players: v.array(player),
  groups: v.array(v.looseObject({ id: text, name: v.pipe(text, v.nonEmpty()), playerIds: texts })),
  settings,
  sessions: v.pipe(
    v.array(sessionShape),
    v.check((sessions) => sessions.filter(({ status }) => status === 'active').length <= 1),
  ),
};

/** Throws unless the text is JSON of that shape. */
export const decode = (shape, json) => v.parse(shape, JSON.parse(json), { abortEarly: true });
