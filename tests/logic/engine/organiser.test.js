// What the organiser does to a round: swap, rest, substitute, score, time, undo, end.
import * as engine from '../../../src/engine/index.js';
import { Evening, playingIn } from '../../support/evening.js';

const START = Date.parse('2027-01-05T19:00:00Z');
const minutes = (count) => count * 60_000;
const score = (evening, scoreA, scoreB, roundIndex = evening.round.index) => {
  const at = { roundIndex, courtId: 'court-1' };
  return evening
    .do('setScore', { ...at, side: 'A', score: scoreA })
    .do('setScore', { ...at, side: 'B', score: scoreB });
};

describe('a swap', () => {
  test('with the bench is out of turn only when the other player was due', () => {
    const evening = new Evening({ players: 5, courts: 1 }).playWithBench(['p1']);
    const [due] = evening.preview().sitOutIds;
    const equallyDue = playingIn(evening.round).find((id) => id !== 'p1');
    expect(engine.benchedOutOfTurn(evening.do('swapPlayers', due, equallyDue, evening.tools).session)).toEqual([]);
    expect(engine.benchedOutOfTurn(evening.do('swapPlayers', equallyDue, 'p1', evening.tools).session)).toEqual(['p1']);
  });

  test('is refused with the reason if it parts a pair or breaks a minimum', () => {
    const ratings = { p1: 4, p2: 4, p3: 4, p4: 4 };
    const evening = new Evening({ players: 8, courts: [4, null], ratings, pairs: [['p5', 'p6']] });
    evening.preview();
    expect(() => evening.do('swapPlayers', 'p7', 'p5', evening.tools)).toThrow('p5 and p6 are fixed partners');
    expect(() => evening.do('swapPlayers', 'p1', 'p7', evening.tools)).toThrow(
      'p7 is below the minimum of 4.0 on Court 1',
    );
  });
});

describe('a rest', () => {
  test('survives Regenerate, counts as a sit-out, and is gone after Confirm', () => {
    const evening = new Evening({ players: 9, courts: 2 }).playWithBench(['p1']).do('requestRest', 'p1');
    expect([evening.preview(), evening.preview()].map((round) => round.sitOutIds)).toEqual([['p1'], ['p1']]);
    expect(evening.do('confirmRound').counters('p1')).toEqual([0, 2]);
    expect(playingIn(evening.preview())).toContain('p1');
  });

  test('takes a fixed partner along, and its cost in games can be asked first', () => {
    const evening = new Evening({ players: 9, courts: 2, pairs: [['p1', 'p2']] }).do('requestRest', 'p2');
    expect(engine.gamesPossible(evening.session, () => 3)).toBe(1);
    expect(evening.preview().restIds).toEqual(['p1', 'p2']);
    expect(evening.do('cancelRest', 'p1').preview().games).toHaveLength(2);
  });
});

describe('a substitute', () => {
  test('gets a game for their sit-out, and the round is neither for whoever comes off', () => {
    const evening = new Evening({ players: 6, courts: 1 }).playWithBench(['p1', 'p2']).playWithBench(['p3', 'p1']);
    expect(engine.substitutesFor(evening.session, 'p4', () => 3).map(({ playerId }) => playerId)).toEqual(['p1', 'p3']);
    evening.do('substitute', 'p4', 'p1', evening.tools);
    expect([evening.counters('p1'), evening.counters('p4')]).toEqual([
      [1, 1],
      [1, 0],
    ]);
    expect(engine.playingTime(evening.session)[3].cells).toEqual(['played', 'away']);
  });

  test('must meet the minimum, unless the court is opened', () => {
    const evening = new Evening({ players: 5, courts: [4], ratings: { p1: 4, p2: 4, p3: 4, p4: 4 } });
    evening.play();
    expect(() => evening.do('substitute', 'p1', 'p5', evening.tools)).toThrow('Court 1 has a minimum of 4.0');
    expect(playingIn(evening.do('substitute', 'p1', 'p5', { ...evening.tools, openCourt: true }).round)).toContain(
      'p5',
    );
    expect(evening.preview().sitOutIds).toEqual(['p5']);
  });
});

describe('scores', () => {
  test('a win needs both scores, and different ones; an earlier round can be corrected', () => {
    const evening = new Evening({ players: 4, courts: 1 });
    const [{ games }] = evening.play(2);
    const [a, b] = [games[0].teamA[0], games[0].teamB[0]];
    expect(score(evening, 11, null, 1).stats(a)).toMatchObject({ wins: 0, pointsFor: 0 });
    expect(score(evening, 9, 9, 1).stats(a)).toMatchObject({ wins: 0, pointsFor: 9, pointsAgainst: 9 });
    expect(score(evening, 0, 11, 1).stats(b)).toMatchObject({
      wins: 1,
      pointsFor: 11,
      pointsAgainst: 0,
      distinctPartners: 2,
    });
  });

  test.each([-1, 100, 1.5, NaN, '7'])('%p is not a score', (value) => {
    const evening = new Evening({ players: 4, courts: 1 });
    evening.play();
    expect(() => score(evening, value, 0)).toThrow('whole number from 0 to 99');
  });
});

describe('timers', () => {
  const started = () => {
    const evening = new Evening({ players: 8, courts: 2 });
    evening.play();
    return evening.do('startTimers', START);
  };
  const leftAt = (evening, time) =>
    engine.currentOf(evening.session).games.map((game) => engine.remainingMs(game, 12, time) / 60_000);

  test('pause, resume and reset, for one court or all', () => {
    const evening = started().do('pauseTimers', START + minutes(2), 'court-1');
    expect(leftAt(evening, START + minutes(5))).toEqual([10, 7]);
    expect(leftAt(evening.do('startTimers', START + minutes(5)), START + minutes(6))).toEqual([9, 6]);
    expect(leftAt(evening.do('resetTimers'), START + minutes(7))).toEqual([12, 12]);
  });

  test('a changed clock shows neither more than the game nor less than zero', () => {
    expect(leftAt(started(), START - minutes(90))).toEqual([12, 12]);
    expect(leftAt(started(), START + minutes(90))).toEqual([0, 0]);
  });

  test('Confirm stops them, and an undo brings them back running, with the scores and the pairings', () => {
    const evening = score(started(), 11, 7);
    const preview = evening.preview();
    evening.do('confirmRound', { now: START + minutes(4) });
    expect(evening.session.rounds[0].games[0]).toMatchObject({ timerStartedAt: null, elapsedMs: minutes(4) });
    evening.do('undoConfirm', evening.tools);
    expect(leftAt(evening, START + minutes(5))).toEqual([7, 7]);
    expect(engine.currentOf(evening.session).games[0]).toMatchObject({ scoreA: 11, scoreB: 7 });
    expect(engine.previewOf(evening.session)).toEqual(preview);
  });
});

test('a second Confirm makes no second round', () => {
  const evening = new Evening({ players: 4, courts: 1 });
  evening.play();
  expect(evening.do('confirmRound').session.rounds).toHaveLength(1);
});

test.each([
  [0, false, 0],
  [2, false, 2],
  [2, true, 1],
  [1, true, 0],
])(
  'ending after %i rounds, leaving out the last: %s, keeps %i and drops the preview',
  (played, leaveOutCurrent, kept) => {
    const evening = new Evening({ players: 4, courts: 1 });
    evening.play(played);
    evening.preview();
    const { session } = evening.do('endSession', { endedAt: '2027-01-05T21:00:00.000Z', leaveOutCurrent });
    expect(session).toMatchObject({ status: 'ended', endedAt: '2027-01-05T21:00:00.000Z' });
    expect(session.rounds.map(({ status }) => status)).toEqual(Array(kept).fill('done'));
    expect(engine.sessionStats(session).map(({ gamesPlayed }) => gamesPlayed)).toEqual(kept ? Array(4).fill(kept) : []);
  },
);
