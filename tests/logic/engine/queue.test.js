import { Evening, idsUpTo, playingIn } from '../../support/evening.js';

describe('who sits out', () => {
  test('1: whoever has sat out least', () => {
    const evening = new Evening({ players: 5, courts: 1 });
    for (const id of ['p1', 'p2', 'p3', 'p5']) evening.playWithBench([id]);
    expect(evening.possibleBenches()).toEqual(['p4']);
  });

  test('2: then whoever has played most', () => {
    const evening = new Evening({ players: 6, courts: 1 }).playWithBench(['p5', 'p6']);
    // Coming off for a substitute costs a game without adding a sit-out, and going on does the reverse.
    evening.do('substitute', 'p1', 'p5', evening.tools).playWithBench(['p2', 'p3']);
    expect(['p1', 'p4', 'p5'].map((id) => evening.counters(id))).toEqual([
      [1, 0],
      [2, 0],
      [2, 0],
    ]);
    expect(evening.possibleBenches()).toEqual(['p4|p5']);
  });

  test('3: then someone who just played, before an arrival, before someone who just sat out', () => {
    const evening = new Evening({ players: 6, courts: 1 });
    for (const bench of [
      ['p1', 'p2'],
      ['p3', 'p4'],
      ['p5', 'p6'],
    ])
      evening.playWithBench(bench);
    evening.do('addPlayers', ['a', 'b', 'c']);
    expect(new Set(['a', ...idsUpTo(6)].map((id) => evening.counters(id).join()))).toEqual(new Set(['2,1']));
    expect(evening.possibleBenches()).toEqual(['a|p1|p2|p3|p4', 'b|p1|p2|p3|p4', 'c|p1|p2|p3|p4']);
  });

  test('4: then whoever is furthest ahead of their fair share', () => {
    const evening = new Evening({ players: 5, courts: 1 }).playWithBench(['p5']);
    evening.do('pausePlayer', 'p5').do('pausePlayer', 'p4').do('addPlayers', ['a', 'b']).playWithBench(['p3']);
    // All four just played and stand at 2 games and no sit-out, but p1 and p2 have really played both.
    expect(new Set(['p1', 'p2', 'a', 'b'].map((id) => evening.counters(id).join()))).toEqual(new Set(['2,0']));
    expect(evening.possibleBenches()).toEqual(['p1', 'p2']);
  });

  test('5: then at random, with no edge from the order of the roster', () => {
    const times = Object.fromEntries(idsUpTo(9).map((id) => [id, 0]));
    for (let seed = 0; seed < 1800; seed += 1)
      times[new Evening({ players: 9, courts: 2, seed }).preview().sitOutIds[0]] += 1;
    for (const count of Object.values(times)) expect(Math.abs(count - 200)).toBeLessThan(50);
  });
});

describe('equal playing time', () => {
  test.each([
    [4, 1, 0],
    [5, 1, 1],
    [6, 1, 2],
    [7, 1, 3],
    [15, 4, 3],
    [30, 1, 26],
  ])('%i players on %i courts: %i sit out, and games stay within one', (players, courts, bench) => {
    const evening = new Evening({ players, courts });
    for (let round = 0; round < 20; round += 1) {
      expect(evening.play()[0].sitOutIds).toHaveLength(bench);
      const games = idsUpTo(players).map((id) => evening.stats(id).gamesPlayed);
      expect(Math.max(...games) - Math.min(...games)).toBeLessThanOrEqual(1);
    }
  });

  test.each([6, 7, 10, 15, 22])('nobody among %i sits out twice running', (players) => {
    const rounds = new Evening({ players, courts: Math.min(4, players >> 2) }).play(15);
    rounds
      .slice(1)
      .forEach((round, i) => expect(playingIn(round)).toEqual(expect.arrayContaining(rounds[i].sitOutIds)));
  });

  test('a swap out of turn is made up for in later rounds', () => {
    const evening = new Evening({ players: 5, courts: 1 }).playWithBench(['p1']).playWithBench(['p1']);
    expect(evening.play(8).flatMap((round) => round.sitOutIds)).not.toContain('p1');
    expect(idsUpTo(5).map((id) => evening.stats(id).sitOuts)).toEqual([2, 2, 2, 2, 2]);
  });
});
