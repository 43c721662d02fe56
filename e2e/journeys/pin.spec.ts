import { buildHunt } from '../../test/support/builders';
import { addTextClue } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario, buildPlayScenario } from '../support/scenarios';

const PIN = '2468';
const INCORRECT_PIN = '1111';

test('a PIN set in the editor is needed to find the egg', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt()));
  await addTextClue(app, { Clue: 'Look under the rug.', 'Egg PIN': PIN });
  await app.tap('Play');
  await app.tap('Found it!');

  await app.enterCode(INCORRECT_PIN);
  await expect(app.getText('Not quite. Try again!')).toBeVisible();

  await app.enterCode(PIN);
  await expect(app.getText('You found it!')).toBeVisible();
});

test.describe('with the PIN pad open', () => {
  test.beforeEach(async ({ app }) => {
    const hunt = buildHunt({ eggs: [{ riddleId: 'classic-bed', pin: PIN }], foundCount: 0 });
    await app.open(buildPlayScenario(hunt));
    await app.tap('Found it!');
  });

  test('the page does not contain the PIN', async ({ app, page }) => {
    await expect(app.getText('Crack the code!')).toBeVisible();

    expect(await page.locator('body').ariaSnapshot()).not.toContain(PIN);
    await expect(page.locator('body')).not.toContainText(PIN);
  });

  test('five incorrect entries start a lockout that survives a reload', async ({ app, page }) => {
    await app.enterCode(INCORRECT_PIN.repeat(5));
    await expect(app.getText(/^Try again in/)).toBeVisible();

    await page.reload();
    await app.tap('Found it!');

    await expect(app.getText(/^Try again in/)).toBeVisible();
    await expect(app.getControl('2')).toBeDisabled();
  });
});
