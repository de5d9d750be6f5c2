import { appendFileSync, cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { serveFolder } from '../../scripts/lib/serve.js';
import { makePlayer, makePlayers, pastSessions, playSession, storedClub } from '../support/clubs.js';
import { expect, Organiser, test } from './organiser.js';

/** Fills what is left of the browser's store under `key`. */
const fillStore = (page, key) =>
  page.evaluate((name) => {
    for (let text = '', step = 2 ** 22; step >= 1; step /= 2) {
      try {
        localStorage.setItem(name, text + 'x'.repeat(step));
        text += 'x'.repeat(step);
      } catch {
        // Too much; a smaller step may fit.
      }
    }
  }, key);

const isControlled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('1,000 sessions and 500 players fit, and the oldest opens whole', async ({ app, page }) => {
  const players = makePlayers(500, { detailed: true });
  const past = pastSessions(players, 1000);
  // The last hundred are left for the app itself to archive.
  await app.openStored(storedClub({ players, archived: past.slice(0, 900), sessions: past.slice(900) }));
  await app.tab('History');
  await app.sees('1,000 sessions');
  expect((await app.stored('sessions')).length).toBeLessThan(5);
  await expect(app.text(/Storage is/)).toBeHidden();

  const oldest = app.button(/Sept 2018/).last();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(oldest).toBeVisible({ timeout: 500 });
  }).toPass();
  await oldest.click();
  const [{ teamA }] = past[0].rounds[0].games;
  expect((await app.playing()).slice(0, 2)).toEqual(teamA.map((id) => players.find((player) => player.id === id).name));
});

test('on a full store a save fails and is kept, and deleting old sessions lets it through', async ({ app, page }) => {
  const players = makePlayers(24);
  await app.open({ players, archived: pastSessions(players, 60) });
  await fillStore(page, 'players.kept.1');
  await app.tab('Players');
  await app.tap('Add');
  await app.field('Name').fill('Aaron');
  await app.tap('Save');
  await app.sees('Could not save; try again');
  await app.sees('Aaron');

  await app.tab('History');
  await app.sees(/Changes are not saved/);
  await app.sees(/Storage is 100% full/);
  await app.tap('Delete the 50 oldest');
  await app.answer('Delete');
  await app.sees('10 sessions');
  await expect(app.text(/Changes are not saved/)).toBeHidden();
  expect(await app.stored('players')).toHaveLength(25);
});

test('format version 1 opens on its live round', async ({ app }) => {
  await app.openStored(JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8')));
  await app.sees('Round 3');
  await app.tab('History');
  await app.sees('3 sessions');
});

test('Erase all data needs its word, and leaves no key', async ({ app, page }) => {
  const players = makePlayers(24);
  await app.open({
    players,
    settings: { theme: 'light' },
    archived: pastSessions(players, 2),
    sessions: [playSession(players, { courts: 5 })],
  });
  await app.tab('Settings');
  await app.tap('Erase all data');
  await expect(app.button('Erase')).toBeDisabled();
  await app.field('Type ERASE to confirm').fill('ERASE');
  await app.answer('Erase');
  await app.sees('All data was erased');
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await app.tab('Session');
  await app.sees('Start session');
});

test('a second tab waits, and opens on the first one’s changes once that closes', async ({ app, context, page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await app.open();
  const second = new Organiser(await context.newPage());
  await second.page.goto('/');
  await second.sees('The app is open in another tab');
  await app.tap('Add');
  await app.field('Name').fill('Sam');
  await app.tap('Save');
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
  await page.close();
  await second.sees('Sam');
});

test('without locks, as over plain HTTP, a tab stands down when another writes', async ({ app, context }) => {
  await context.addInitScript(() => delete Navigator.prototype.locks);
  await app.open();
  const second = new Organiser(await context.newPage());
  await second.open();
  await second.tap('Add');
  await second.field('Name').fill('Sam');
  await second.tap('Save');
  await app.sees('The app is open in another tab');
});

test('from any folder of a server, it is installable, takes an update without reloading, and runs offline', async ({
  app,
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', join(folder, 'club'), { recursive: true });
  cpSync('dist/favicon.ico', join(folder, 'favicon.ico'));
  const server = await serveFolder({ folder });
  app.url = `${server.url}club/`;
  const players = makePlayers(9);
  await app.open({ players, groups: [{ id: 'g', name: 'Regulars', playerIds: players.map(({ id }) => id) }] });
  await isControlled(page);
  const { installabilityErrors } = await (await context.newCDPSession(page)).send('Page.getInstallabilityErrors');
  // A test's browser window is always a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  appendFileSync(join(folder, 'club/sw.js'), '\n// A new version.');
  await page.evaluate(async () => (window.registration = await navigator.serviceWorker.ready).update());
  await page.waitForFunction(() => window.registration.waiting);
  expect(await page.evaluate(() => window.registration.waiting.state)).toBe('installed');

  server.close();
  await page.reload();
  for (const button of ['Start session', 'Regulars (9)', 'Continue', 'Continue', 'Confirm', 'Start timer'])
    await app.tap(button);
  for (let round = 2; round <= 9; round += 1) await app.nextRound();
  await app.endSession();
  await app.sees(/9 players · 9 rounds/);
  expect(await page.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded']);
});

test('a name or an address is only ever text in a link', async ({ app, page }) => {
  await page.addInitScript(() => (window.open = (url) => (window.opened = [...(window.opened ?? []), url])));
  await app.open({
    players: [makePlayer('<img src=x>', { phone: '555 0101?body=<b>', email: 'a?cc=b&c@example.com' })],
  });
  await app.tap(/^<img src=x>/);
  for (const way of ['Text', 'E-mail']) await app.tap(way);
  expect(await page.evaluate(() => window.opened)).toEqual(['sms:5550101', 'mailto:a%3Fcc%3Db%26c@example.com']);
});
