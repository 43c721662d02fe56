import { buildHunt, getRiddle } from '../../test/support/builders';
import { addPhotoClue, addTextClue } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';
import { clearAppData } from '../support/storage';

test('a locked location leads through a purchase to playing its riddle', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt()));
  await app.tap('Add egg');

  await app.tap('Fruit bowl, locked');
  await app.tap(/^Unlock for/);
  await app.tap('Continue');
  await expect(app.getControl('Fruit bowl', 'heading')).toBeVisible();
  await app.tap(/^Add riddle: Ages 5–6/);
  await app.tap('Done');
  await app.tap('Play');

  await expect(app.getText(getRiddle('fruit-bowl-2').text)).toBeVisible();
});

test('Restore brings Premium back after a reinstall', async ({ app, page }) => {
  await app.open({ path: '/premium' });
  await app.tap(/^Unlock for/);
  await expect(app.getText('Premium unlocked. Thank you!')).toBeVisible();

  await clearAppData(page);
  await app.open(buildEditorScenario(buildHunt(), '/add'));
  await app.tap('Fridge, locked');
  await app.tap('Restore purchases');
  await expect(app.getText('Premium restored')).toBeVisible();

  await app.tap('Continue');
  await app.tap('Back');
  await expect(app.getControl('Fruit bowl')).toBeVisible();
  await expect(app.getText(/free used/)).toHaveCount(0);
});

test('Restore without a purchase says that none was found', async ({ app }) => {
  await app.open({ path: '/settings' });

  await app.tap('Restore purchases');

  await expect(app.getText('No purchase found')).toBeVisible();
});

test('a pending purchase unlocks Premium when it is approved', async ({ app, page }) => {
  await app.open({ path: '/premium', query: { billing: 'pending' } });
  await app.tap(/^Unlock for/);
  await expect(app.getText('Waiting for approval')).toBeVisible();

  await page.evaluate(() => window.fakeBilling.approvePendingPurchase());

  await expect(app.getText('Premium unlocked. Thank you!')).toBeVisible();
});

test('a fourth custom clue opens Premium', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt({ eggs: [{ text: 'Look up.' }] })));
  await addTextClue(app, { Clue: 'Look down.' });
  await addPhotoClue(app);

  await app.tap('Add egg');
  await expect(app.getText('3 of 3 free used')).toBeVisible();
  await app.tap('Write', 'tab');

  await expect(app.getControl(/^Unlock for/)).toBeVisible();
});
