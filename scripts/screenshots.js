// Makes the README's pictures from the web build, with made-up players.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { addPlayer, confirmRound, previewRound } from '../src/engine/index.js';
import { randomFromSeed } from '../src/utils/random.js';
import { Organiser } from '../tests/browser/organiser.js';
import { makePlayers, playSession } from '../tests/support/clubs.js';
import { launchOptions } from './lib/chromium.js';
import { ROOT } from './lib/run.js';
import { serveFolder } from './lib/serve.js';

const players = makePlayers(30, { detailed: true });
const tools = { ratingOf: (id) => players.find((player) => player.id === id).rating ?? 3, random: randomFromSeed(4) };
let session = addPlayer(playSession(players.slice(0, 14), { courts: 3, rounds: 3, scored: true }), players[26].id);
for (let round = 4; round <= 6; round += 1) session = confirmRound(previewRound(session, tools));

const server = await serveFolder();
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 });
const app = new Organiser(page, server.url);
async function shoot(name) {
  await page.waitForTimeout(1200);
  await page.screenshot({ path: join(ROOT, `docs/pictures/${name}.png`) });
}

await app.open({ players, sessions: [session] });
const scores = page.getByRole('textbox', { name: /^Score/ });
await scores.nth(0).fill('11');
await scores.nth(1).fill('7');
await app.tap('Start timer');
await shoot('live');
await app.tap('Playing time');
await shoot('playing-time');
await app.open({ players, settings: { theme: 'light' }, sessions: [session] });
await app.tap('Next round');
await shoot('preview');

await browser.close();
server.close();
