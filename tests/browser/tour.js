// Visits every screen, sheet and dialog, and calls `stop(name)` at each.
import { makePlayer, makePlayers, pastSessions, storedClub } from '../support/clubs.js';

export const LONG_NAMES = [
  'Alexandria Montgomery-Featherstonehaugh Senior',
  'Alexandria Montgomery-Featherstonehaugh Junior',
];

const FILE = `Tuesday list
Full name;DUPR rating;Mobile
Ada Quill;4,4;555 0100
Nico Adler;3,25;
;3,0;555 0101
Petra Lang;;555 0102`;

async function rosterTour(app, stop) {
  await app.tab('Players');
  await stop('players');
  await app.search('Zed');
  await app.sees('No match');
  await stop('players, no match');
  await app.tap('Add “Zed”');
  await app.field('Rating').fill('9');
  await app.tap('Save');
  await stop('new player, with an error');
  await app.tap('Back');
  await stop('discard dialog');
  await app.answer('Discard');
  await app.search('Ada');
  await app.tap(/^Ada Quill/);
  await stop('edit player');
  await app.tap('Cancel');

  await app.importFile(FILE);
  await app.sees('Import preview');
  await stop('import preview');
  await app.tap('Change columns');
  await app.sees('The first row is a header');
  await stop('import columns');
  await app.answer('Done');
  await app.tap('Confirm');
  await stop('import summary');
  await app.tap('Done');
  await app.importFile('');
  await app.sees('This file is empty.');
  await stop('import refused');
  await app.tap('Back');
  await app.tap('Paste a list');
  await stop('paste');
  await app.tap('Back');

  await app.tab('Groups');
  await stop('groups');
  await app.tap(/^Tuesday/);
  await stop('edit group');
  await app.tap('Cancel');
}

async function visitSheet(app, stop, button, name) {
  await app.tap(button);
  await app.button('Close').waitFor();
  await stop(name);
  await app.answer('Close');
}

async function sessionTour(app, stop) {
  await app.tab('Session');
  await stop('no session');
  await app.tap('Start session');
  await app.tap(/^Tuesday/);
  await stop('set-up players');
  await app.tap('Continue');
  await app.tap('Decrease number of courts');
  await app.field('Minimum rating of court 1').fill('3.8');
  await stop('set-up courts');
  await app.tap('Continue');
  await app.tap('Confirm');
  await app.nextRound();
  await app.tap('Next round');
  await app.seat((await app.playing())[0]).click();
  await stop('preview');
  await app.tap('Confirm');
  await app.tap('Start timer');
  await app.page
    .getByRole('textbox', { name: /^Score/ })
    .nth(0)
    .fill('11');
  await app.page
    .getByRole('textbox', { name: /^Score/ })
    .nth(1)
    .fill('7');
  await stop('live');

  await visitSheet(app, stop, 'Players', 'players sheet');
  await app.tap('Players');
  await app.search('Newcomer');
  await app.button(/as a new player/).waitFor();
  await stop('players sheet, stranger');
  await app.search('Ada');
  await app.answer('Link Ada Quill');
  await stop('players sheet, linking');
  await app.answer('Close');
  await visitSheet(app, stop, 'Stats', 'stats');
  await visitSheet(app, stop, 'Playing time', 'playing time');
  await app.tap('Substitute on Court 2');
  await app.page.getByRole('radio').first().click();
  await stop('substitute');
  await app.answer('Close');
  await visitSheet(app, stop, 'Courts', 'courts sheet');
  await visitSheet(app, stop, 'Earlier scores', 'earlier scores');
  await stop('live, scrolled down');
  await app.nextRound();
  await app.tap('End session');
  await stop('end dialog');
  await app.answer('End session');
}

async function historyTour(app, stop) {
  await app.sees('3 sessions');
  await stop('history');
  await app.tap(/4 rounds/);
  await stop('past session');
  for (const view of ['Stats', 'Playing time']) {
    await app.page.getByRole('radio', { name: view }).click();
    await stop(`past session, ${view.toLowerCase()}`);
  }
  await app.tap('Back');
  await app.tab('Settings');
  await stop('settings');
  await app.tap('Erase all data');
  await stop('erase dialog');
  await app.answer('Cancel');
}

export async function tour(app, stop, { theme = 'dark', extraNames = LONG_NAMES } = {}) {
  const settings = { theme };
  await app.open({ settings });
  await stop('empty roster');
  await app.tab('Groups');
  await stop('no groups');
  await app.tab('History');
  await app.sees('No sessions yet');
  await stop('no history');

  const players = [
    ...extraNames.map((name) => makePlayer(name, { rating: 4.9 })),
    ...makePlayers(30, { detailed: true }),
  ];
  const groups = [{ id: 'tuesday', name: 'Tuesday regulars', playerIds: players.slice(0, 22).map(({ id }) => id) }];
  await app.open({ settings, players, groups, sessions: pastSessions(players, 2) });
  await rosterTour(app, stop);
  await sessionTour(app, stop);
  await historyTour(app, stop);

  await app.openStored({ ...storedClub({ settings }), players: '[{' });
  await app.sees('Some saved data could not be opened');
  await stop('unreadable data');
}
