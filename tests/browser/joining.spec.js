import { exportCsv } from '../../src/roster/index.js';
import { makePlayers, pastSessions, playSession } from '../support/clubs.js';
import { expect, test } from './organiser.js';

const players = makePlayers(30);
const live = (app, count, options, club) =>
  app.open({ players, sessions: [playSession(players.slice(0, count), options)], ...club });

/** Counts the taps that the page really receives. */
async function countTaps(page, act) {
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  await act();
  return page.evaluate(() => window.taps);
}

test('a known player joins in three taps, and is still there after a reload', async ({ app, page }) => {
  const [regular, lastWeek] = [players[25], players[24]];
  const sessions = [
    ...pastSessions([...players.slice(0, 3), lastWeek], 1, { size: 4 }),
    playSession(players.slice(0, 10), { courts: 2, rounds: 5, groupIds: ['g'] }),
  ];
  await app.open({ players, sessions, groups: [{ id: 'g', name: 'Regulars', playerIds: [regular.id] }] });
  const games = await app.games();
  const taps = await countTaps(page, async () => {
    await app.tap('Players');
    await expect(page.getByRole('checkbox').nth(0)).toHaveAccessibleName(regular.name);
    await expect(page.getByRole('checkbox').nth(1)).toHaveAccessibleName(lastWeek.name);
    await app.checkbox(regular.name).click();
    await app.tap('Add 1 player');
    await app.sees(`${regular.name} joins from round 6`);
  });
  expect(taps).toBe(3);

  await page.reload();
  expect(await app.games()).toEqual(games);
  await expect(app.group('Joining next round')).toContainText(regular.name);
  await app.nextRound();
  expect(await app.playing()).toContain(regular.name);
  await app.tap('Stats');
  await expect(app.group(new RegExp(`^${regular.name}: played 1, sat out 0.*from round 6`))).toBeVisible();
});

test('a stranger joins in three taps and a name, and a known name offers that player', async ({ app, page }) => {
  await live(app, 9, { courts: 2 });
  const taps = await countTaps(page, async () => {
    await app.tap('Players');
    await page.getByRole('searchbox').click();
    await page.keyboard.type('Ngozi');
    await app.tap('Add “Ngozi” as a new player');
    await app.sees('Ngozi joins from round 2');
  });
  expect(taps).toBe(3);
  expect((await app.stored('players')).at(-1)).toMatchObject({ name: 'Ngozi', rating: null });

  await app.tap('Players');
  await app.search('ngozi');
  await app.sees('Joins from round 2');
  await expect(app.button(/as a new player/)).toBeHidden();
  await app.answer('Remove Ngozi');
  await expect(app.checkbox('Ngozi')).toBeVisible();
});

test('arrivals redraw an open preview', async ({ app }) => {
  await live(app, 6, { courts: 2 });
  await app.tap('Next round');
  await app.tap('Players');
  for (const name of ['Arlo Finch', 'Bea Costa']) await app.checkbox(name).click();
  await app.tap('Add 2 players');
  await app.sees('Arlo Finch and Bea Costa join from round 2. The preview was redrawn');
  expect(await app.playing()).toEqual(expect.arrayContaining(['Arlo Finch', 'Bea Costa']));
});

test('a free court is used at once', async ({ app }) => {
  await live(app, 7, { courts: 2, rounds: 2 });
  const [[first], waiting] = [await app.games(), await app.bench()];
  await app.tap('Players');
  await app.checkbox('Arlo Finch').click();
  await app.tap('Add 1 player');
  await app.tap('Start a game on Court 2');
  const games = await app.games();
  expect(games[0]).toEqual(first);
  expect(games[1].teams.flat().sort()).toEqual([...waiting, 'Arlo Finch'].sort());
});

test('below four active players Next round is disabled, until one resumes', async ({ app }) => {
  await live(app, 4, { courts: 1 });
  await app.tap('Players');
  for (const button of ['Pause Bo Tran', 'Close']) await app.answer(button);
  await app.sees('Need at least 4 active players');
  await expect(app.button('Next round')).toBeDisabled();
  await app.tap('Players');
  for (const button of ['Resume Bo Tran', 'Close']) await app.answer(button);
  await app.nextRound();
  await app.sees('Round 2');
});

test('courts change from the next round, and the next set-up offers the same as last time', async ({ app }) => {
  await live(app, 8, { courts: 1 });
  await app.tap('Players');
  await app.checkbox('Arlo Finch').click();
  await app.tap('Add 1 player');
  await app.tap('Courts');
  await app.field('Name of court 1').fill('Centre');
  await app.tap('Increase number of courts');
  await app.tap('Save courts');
  const courts = async () => (await app.games()).map(({ court }) => court);
  expect(await courts()).toEqual(['Court 1']);
  await app.nextRound();
  await app.endSession();

  await app.tab('Session');
  for (const button of ['Start session', 'Same as last time']) await app.tap(button);
  await app.sees('9 selected');
  for (const button of ['Continue', 'Continue']) await app.tap(button);
  expect(await courts()).toEqual(['Centre', 'Court 2']);
});

test('a whole evening: a club of 60, 22 on 4 courts, with arrivals, a couple, an injury and leavers', async ({
  app,
  page,
}) => {
  const club = makePlayers(60, { detailed: true });
  const inSheet = async (name, ...buttons) => {
    await app.search(name);
    for (const button of buttons) await app.answer(button);
  };
  const visitSheet = async (name, ...buttons) => {
    await app.tap('Players');
    await inSheet(name, ...buttons);
    await app.answer('Close');
  };
  async function arrive({ name }) {
    await app.tap('Players');
    await app.search(name);
    await app.checkbox(name).click();
    await app.tap('Add 1 player');
  }
  async function injury() {
    const [hurt] = (await app.games())[3].teams[0];
    await app.tap('Players');
    await inSheet(hurt, `Pause ${hurt}`, 'Bring on a substitute');
    await app
      .button(/^Bring on /)
      .first()
      .click();
    await app.answer('Close');
    expect(await app.playing()).not.toContain(hurt);
  }
  const leave = async () => {
    const [name] = await app.bench();
    await visitSheet(name, `Pause ${name}`);
  };
  const during = {
    1: () => arrive(club[30]),
    2: () => visitSheet('Bo Tran', 'Link Bo Tran', 'Link with Cy Vale'),
    3: () => arrive(club[31]),
    4: injury,
    5: () => arrive(club[32]).then(() => page.reload()),
    7: leave,
    8: leave,
  };

  await app.open();
  await app.importFile(exportCsv(club));
  for (const button of ['Confirm', 'Done']) await app.tap(button);
  await app.tab('Session');
  await app.tap('Start session');
  for (const { name } of club.slice(0, 22)) {
    await app.search(name);
    await app.checkbox(name).click();
  }
  await app.tap('Continue');
  await app.field('Number of courts').fill('4');
  await app.field('Minimum rating of court 1').fill('3.5');
  for (const button of ['Continue', 'Confirm']) await app.tap(button);

  for (let round = 1; round <= 9; round += 1) {
    if (round > 1) await app.nextRound();
    await app.sees(`Round ${round}`);
    expect(await app.games()).toHaveLength(4);
    for (const part of [app.group('Court 1'), app.group('Court 2'), app.button('Next round')])
      await expect(part).toBeInViewport({ ratio: 1 });
    await during[round]?.();
  }
  await app.endSession();
  await app.sees(/25 players · 9 rounds/);
});
