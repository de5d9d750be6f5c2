// A session with short names for ids, driven through the engine's public calls.
import * as engine from '../../src/engine/index.js';
import { randomFromSeed } from '../../src/utils/random.js';
import { makeCourts } from './clubs.js';

export const idsUpTo = (count) => Array.from({ length: count }, (_, i) => `p${i + 1}`);

export const playingIn = (round) => round.games.flatMap(engine.playersIn);

export const teamsIn = (round) => round.games.flatMap((game) => [game.teamA, game.teamB]);

export const pairKey = (pair) => [...pair].sort().join('|');

/** The engine may change nothing that it is given, and keep nothing that JSON would lose. */
const frozen = (session) => JSON.parse(JSON.stringify(session), (_, value) => Object.freeze(value));

export class Evening {
  /** `ratings` maps an id to its rating; anyone else is a 3.0. `pairs` are linked from the start. */
  constructor({ players, courts, ratings = {}, pairs = [], seed = 1 }) {
    this.tools = { ratingOf: (id) => ratings[id] ?? 3, random: randomFromSeed(seed) };
    const setup = { id: 'evening', startedAt: '2027-01-05T18:00:00.000Z', scoring: true, gameMinutes: 12 };
    this.session = frozen(engine.startSession({ ...setup, playerIds: idsUpTo(players), courts: makeCourts(courts) }));
    for (const pair of pairs) this.do('linkPartners', ...pair);
  }

  do(call, ...args) {
    this.session = frozen(engine[call](this.session, ...args));
    return this;
  }

  get round() {
    return this.session.rounds.at(-1);
  }

  preview() {
    return this.do('previewRound', this.tools).round;
  }

  /** Draws and confirms some rounds, and returns them. */
  play(count = 1) {
    return Array.from({ length: count }, () => this.do('previewRound', this.tools).do('confirmRound').round);
  }

  /** [gamesPlayed, sitOuts], as the queue sees them. */
  counters(id) {
    const { gamesPlayed, sitOuts } = engine.participantOf(this.session, id);
    return [gamesPlayed, sitOuts];
  }

  stats(id) {
    return engine.sessionStats(this.session).find(({ playerId }) => playerId === id);
  }

  /** Games played, less the fair share. */
  lead(id) {
    const { games, share } = engine.playingTime(this.session).find(({ playerId }) => playerId === id);
    return games - share;
  }

  /** Plays a round with exactly these players on the bench, by swapping in the preview. */
  playWithBench(benchIds) {
    const { sitOutIds } = this.preview();
    const spared = sitOutIds.filter((id) => !benchIds.includes(id));
    benchIds
      .filter((id) => !sitOutIds.includes(id))
      .forEach((id, i) => this.do('swapPlayers', id, spared[i], this.tools));
    return this.do('confirmRound');
  }

  /** Every bench that `draws` different draws of the next round give. */
  possibleBenches(draws = 60) {
    const benchFor = (seed) =>
      engine.previewRound(this.session, { ...this.tools, random: randomFromSeed(seed) }).rounds.at(-1).sitOutIds;
    return [...new Set(Array.from({ length: draws }, (_, seed) => pairKey(benchFor(seed))))].sort();
  }
}
