import { sameMatchups } from '../../../src/engine/index.js';
import { Evening, pairKey, teamsIn } from '../../support/evening.js';

function timesEach(pairs) {
  const counts = {};
  for (const pair of pairs) counts[pairKey(pair)] = (counts[pairKey(pair)] ?? 0) + 1;
  return Object.values(counts);
}
const opponentsIn = (round) =>
  round.games.flatMap(({ teamA, teamB }) => teamA.flatMap((a) => teamB.map((b) => [a, b])));

test.each([4, 5, 8, 9, 12, 13, 16])(
  'in a full cycle of %i, everyone partners everyone once and opposes them twice',
  (players) => {
    const everyPair = (players * (players - 1)) / 2;
    for (const seed of [1, 2, 3]) {
      const rounds = new Evening({ players, courts: 4, seed }).play(players % 4 ? players : players - 1);
      expect(timesEach(rounds.flatMap(teamsIn))).toEqual(Array(everyPair).fill(1));
      expect(timesEach(rounds.flatMap(opponentsIn))).toEqual(Array(everyPair).fill(2));
    }
  },
);

test('sixteen meet no opponent twice in five rounds', () => {
  expect(Math.max(...timesEach(new Evening({ players: 16, courts: 4 }).play(5).flatMap(opponentsIn)))).toBe(1);
});

test('ten players rarely run out of new partners in ten rounds', () => {
  const repeatsWith = (seed) =>
    40 - timesEach(new Evening({ players: 10, courts: 2, seed }).play(10).flatMap(teamsIn)).length;
  const repeats = Array.from({ length: 60 }, (_, seed) => repeatsWith(seed));
  expect(repeats.filter(Boolean).length).toBeLessThanOrEqual(9);
});

test('a court splits for new partners first, then for even teams', () => {
  const evening = new Evening({ players: 4, courts: 1, ratings: { p1: 5, p2: 4, p3: 3.2, p4: 2 } });
  const partnerOfFirst = (round) =>
    teamsIn(round)
      .find((team) => team.includes('p1'))
      .find((id) => id !== 'p1');
  expect(evening.play(4).map(partnerOfFirst)).toEqual(['p4', 'p3', 'p2', 'p4']);
});

test('a seed always gives the same round', () => {
  const draw = () => new Evening({ players: 22, courts: 4, ratings: { p1: 4.5, p2: 2.1 }, seed: 9 }).play(3);
  expect(draw()).toEqual(draw());
});

describe('Regenerate', () => {
  test.each([
    ['four equals', { players: 4, courts: 1 }],
    ['nine equals', { players: 9, courts: 2 }],
    ['eight with ratings', { players: 8, courts: 2, ratings: { p1: 4.4, p2: 4, p3: 3.7, p4: 3.3, p5: 2.6 } }],
    [
      'three pairs on one court',
      {
        players: 6,
        courts: 1,
        pairs: [
          ['p1', 'p2'],
          ['p3', 'p4'],
          ['p5', 'p6'],
        ],
      },
    ],
  ])('gives a different round every time for %s', (_, setup) => {
    const evening = new Evening(setup);
    evening.play();
    for (let tries = 0, before = evening.preview(); tries < 20; tries += 1, before = evening.round) {
      expect(sameMatchups(before.games, evening.preview().games)).toBe(false);
    }
    expect(evening.session.rounds).toHaveLength(2);
  });

  test('keeps the round when any other would repeat a partner', () => {
    const evening = new Evening({ players: 4, courts: 1 });
    evening.play(2);
    expect(sameMatchups(evening.preview().games, evening.preview().games)).toBe(true);
  });
});
