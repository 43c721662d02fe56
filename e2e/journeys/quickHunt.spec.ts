import { buildHunt } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';
import { readStoredHunts } from '../support/storage';

async function recordInputEvents(page) {
  await page.addInitScript(() => {
    window.inputCounts = { pointerdown: 0, keydown: 0, input: 0 };
    for (const type of Object.keys(window.inputCounts)) {
      window.addEventListener(type, () => (window.inputCounts[type] += 1), { capture: true });
    }
  });
}

test('a fresh install reaches the first of 8 clues in at most 6 taps and no typing', async ({
  app,
  page,
}) => {
  await recordInputEvents(page);
  await app.open();

  for (const name of ['New hunt', 'Create', 'Quick hunt', 'Add 8 eggs', 'Play']) {
    await app.tap(name);
  }

  await expect(app.getText('Egg 1 of 8')).toBeVisible();
  const [hunt] = await readStoredHunts(page);
  await expect(app.getText(hunt.eggs[0].text)).toBeVisible();
  const { pointerdown, ...typingCounts } = await page.evaluate(() => window.inputCounts);
  expect(pointerdown).toBeGreaterThan(0);
  expect(pointerdown).toBeLessThanOrEqual(6);
  expect(typingCounts).toEqual({ keydown: 0, input: 0 });
});

test('a removed location is left out of the hunt', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt()));
  await app.tap('Quick hunt');

  await app.tap('Remove Bookshelf');
  await app.tap('Add 7 eggs');

  await expect(app.getEggCards()).toHaveCount(7);
  await expect(app.getControl(/^Egg \d+: Bookshelf/)).toHaveCount(0);
});

test('ages 3–4 turn picture hints on', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt(), '', { premium: true }));
  await app.tap('Quick hunt');

  await app.tap('3–4', 'radio');
  await app.tap('Add 8 eggs');

  await expect(app.getControl(/^Hunters and hints/)).toContainText('Picture hints');
});
