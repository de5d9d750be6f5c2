import { AxeBuilder } from '@axe-core/playwright';
import { makePlayers, playSession } from '../support/clubs.js';
import { expect, test } from './organiser.js';
import { tour } from './tour.js';

const ODD_NAMES = ['<img src=x>', '__proto__', '😀 Sunny', 'שרה לוי'];

// With no motion, a sheet is in its place by the time it is measured.
test.use({ reducedMotion: 'reduce' });

/** Runs in the page: controls under 44 px, and text that leaves the screen or its own box. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility({ opacityProperty: true }));
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  const small = shown(
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], input, textarea',
  ).filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44);
  const cut = shown('[dir=auto]:not(input, textarea, [aria-hidden])').filter((text) => {
    const { left, right } = text.getBoundingClientRect();
    return left < -1 || right > window.innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
  });
  return [...small.map((one) => `small: ${nameOf(one)}`), ...cut.map((one) => `cut off: ${nameOf(one)}`)];
}

const settle = (page) =>
  page.evaluate(() => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 80)));

for (const theme of ['dark', 'light']) {
  test(`axe finds no violation in the ${theme} theme`, async ({ app, page }) => {
    test.slow();
    const found = [];
    const check = async (name) => {
      await settle(page);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      found.push(...violations.map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 160)}`));
    };
    await tour(app, check, { theme });
    expect(found).toEqual([]);
  });
}

for (const [title, viewport, textSize] of [
  ['at 320 px', { width: 320, height: 568 }, '100%'],
  ['with text at 200%', { width: 390, height: 844 }, '200%'],
  ['on a tablet', { width: 820, height: 1180 }, '100%'],
]) {
  test(`every control is 44 px and nothing is cut off ${title}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await page.addInitScript(
      (size) => window.addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size)),
      textSize,
    );
    const found = [];
    await tour(app, async (name) => {
      await settle(page);
      found.push(...(await page.evaluate(layoutFaults)).map((fault) => `${name}: ${fault}`));
    });
    expect(found).toEqual([]);
  });
}

test('odd names stay plain text on every screen', async ({ app, page }) => {
  const toVisit = new Set([
    'players',
    'set-up players',
    'preview',
    'live',
    'stats',
    'playing time',
    'past session, stats',
  ]);
  const check = async (screen) => {
    await settle(page);
    if (toVisit.delete(screen)) {
      const front = (await app.dialog.count()) ? app.dialog : page.getByRole('main');
      for (const name of ODD_NAMES) await expect(front, screen).toContainText(name);
    }
    await expect(page.locator('img')).toHaveCount(0);
  };
  await page.setViewportSize({ width: 390, height: 2400 });
  await tour(app, check, { extraNames: ODD_NAMES });
  expect([...toVisit]).toEqual([]);
});

test('on a tablet, courts sit side by side', async ({ app, page }) => {
  await page.setViewportSize({ width: 820, height: 1180 });
  const players = makePlayers(8);
  await app.open({ players, sessions: [playSession(players, { courts: 2 })] });
  const [first, second] = [await app.group('Court 1').boundingBox(), await app.group('Court 2').boundingBox()];
  expect([second.y, second.x > first.x + first.width]).toEqual([first.y, true]);
});

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, a sheet ${moves ? 'slides' : 'does not slide'}, and Escape closes it`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    const players = makePlayers(4);
    await app.open({ players, sessions: [playSession(players, { courts: 1 })] });
    await page.clock.pauseAt(Date.now() + 60_000);
    await app.button('Stats').dispatchEvent('click');
    const topAfter = async (ms) => page.clock.runFor(ms).then(async () => (await app.heading('Stats').boundingBox()).y);
    expect((await topAfter(50)) > (await topAfter(500))).toBe(moves);
    await page.keyboard.press('Escape');
    await expect(app.heading('Stats')).toBeHidden();
  });
}
