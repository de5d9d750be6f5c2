import { readFileSync } from 'node:fs';
import { makePlayer, makePlayers, pastSessions, playSession } from '../support/clubs.js';
import { expect, test } from './organiser.js';

const sam = makePlayer('Sam', { rating: 3.2, phone: '(555) 010-1234' });
const storedNames = async (app) => (await app.stored('players')).map(({ name }) => name);

test('the form shows each error beside its field, and keeps what was typed', async ({ app }) => {
  await app.open({ players: [sam] });
  await app.tap('Add');
  await app.field('Name').fill('sam');
  await app.field('Rating').fill('3,25');
  await app.field('E-mail').fill('sam@');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([/Add an initial/, /steps of 0.1/, /name@example.com/]);
  await app.field('Name').fill('Sam B');
  await app.field('E-mail').fill('');
  await app.tap('Increase rating');
  await app.tap('Save');
  await expect(app.button(/^Sam B/)).toContainText('3.4');
});

test('Cancel discards, and the browser’s Back asks first', async ({ app, page }) => {
  await app.open({ players: [sam] });
  await app.tap(/^Sam/);
  await app.field('Name').fill('Samuel');
  await page.waitForFunction(() => window.history.state);
  await page.goBack();
  await app.answer('Keep editing');
  await expect(app.field('Name')).toHaveValue('Samuel');
  await app.tap('Cancel');
  await app.sees('Sam');
  expect(await storedNames(app)).toEqual(['Sam']);
});

test('the list follows the default rating, sorts by rating, and offers to add a name it cannot find', async ({
  app,
}) => {
  await app.open({ players: [sam, makePlayer('Zoë')] });
  await app.tab('Settings');
  await app.field('Default rating').fill('4,5');
  await app.tab('Players');
  await app.tap(/Sort by rating/);
  await expect(app.button(/^Zoë/)).toContainText('default (4.5)');
  const top = async (name) => (await app.button(name).boundingBox()).y;
  expect(await top(/^Zoë/)).toBeLessThan(await top(/^Sam/));
  await app.search('Ngozi');
  await app.tap('Add “Ngozi”');
  await expect(app.field('Name')).toHaveValue('Ngozi');
});

test('a deleted player leaves their group and later rounds, and history keeps their place', async ({ app }) => {
  const players = makePlayers(5);
  const groups = [{ id: 'g', name: 'Regulars', playerIds: players.map(({ id }) => id) }];
  await app.open({
    players,
    groups,
    sessions: [...pastSessions(players, 1, { size: 4, rounds: 1 }), playSession(players, { courts: 1 })],
  });
  await app.tab('Players');
  await app.tap(/^Ada Quill/);
  await app.sees('Regulars');
  await app.tap('Delete');
  await app.answer('Delete');
  await app.tab('Groups');
  await expect(app.button(/^Regulars/)).toContainText('4 players');
  await app.tab('History');
  await app.tap(/1 round/);
  await app.sees('Deleted player');
  await app.tap('Back');
  await app.tab('Session');
  await app.nextRound();
  expect((await app.playing()).sort()).toEqual(players.slice(1).map(({ name }) => name));
});

test('a pasted list becomes players and a group, without its unticked rows', async ({ app }) => {
  await app.open({ players: [sam] });
  await app.tap('Paste a list');
  await app.field('Names').fill('Friday at six\n1. Ada Quill 3.5\n2. sam\n3. Bo\n4.');
  await app.tap('Preview');
  await app.checkbox(/^Bo/).click();
  await app.tap('Confirm');
  await app.sees('1 added, 1 updated, 2 skipped');
  await app.tap('Make a group of these');
  await app.field('Group name').fill('Friday');
  await app.tap('Save');
  await app.tap('Done');
  await expect(app.button(/^Ada Quill/)).toContainText('3.5');
  await app.tab('Groups');
  await app.tap(/^Friday/);
  await app.sees('2 selected');
  await app.tap('Delete');
  await app.answer('Delete');
  await app.sees('No groups yet');
});

test('columns can be chosen, ratings rounded, and the import undone', async ({ app, page }) => {
  await app.open({ players: [sam] });
  await app.importFile('Wer;Stärke\nSam;4,12\nJürgen;2,8');
  await app.tap('Choose columns');
  for (const [column, field] of [
    ['Wer', 'Name'],
    ['Stärke', 'Rating'],
  ]) {
    await page.getByRole('radiogroup', { name: column }).getByRole('radio', { name: field, exact: true }).click();
  }
  await app.answer('Done');
  await app.tap('Round to the nearest 0.1');
  await app.sees('Rating: 3.2 → 4.1');
  await app.tap('Confirm');
  expect(await storedNames(app)).toEqual(['Sam', 'Jürgen']);
  await app.tap('Undo');
  await app.sees('The import was undone');
  expect(await app.stored('players')).toEqual([sam]);
});

test('each kind of wrong file is refused with its cause', async ({ app }) => {
  await app.open();
  const refusals = [
    ['x'.repeat(1024 * 1024 + 1), /larger than 1 MB/],
    [`name\n${'Ada\n'.repeat(2001)}`, /more than 2,000 rows/],
    ['', /is empty/],
    [Buffer.from('\ufeffname\nAda', 'utf16le'), /UTF-16/],
    ['PK\x03\x04\x14\0', /workbook/],
    [readFileSync('public/icon-192.png'), /picture/],
    ['name,notes\nAda,"Knee\nBo,', /quotation mark in row 2/],
    ['court,time\n1,18:00', /No name column/],
  ];
  for (const [content, cause] of refusals) {
    await app.importFile(content);
    await app.sees(cause);
    await app.tap('Back');
  }
  expect(await app.stored('players')).toBeNull();
});

test('an export downloads, and imports back as the same roster', async ({ app, page }) => {
  const players = [makePlayer('=Zoë', { rating: 4, phone: '+44 7700 900101', notes: 'Says "hi",\nthen serves' })];
  await app.open({ players });
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export CSV')]);
  const file = readFileSync(await download.path());
  expect(download.suggestedFilename()).toBe('pickleball-players.csv');
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);

  await app.open({ players: [] });
  await app.importFile(file);
  await app.tap('Confirm');
  const [{ name, rating, email, phone, notes }] = players;
  expect(await app.stored('players')).toMatchObject([{ name, rating, email, phone, notes }]);
});
