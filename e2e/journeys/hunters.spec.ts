import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { addHunter } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';

const COMPLETION_MESSAGE = 'Your baskets are under the stairs!';

async function openOptions(app, eggCount) {
  await app.open(buildEditorScenario(buildHunt({ eggs: buildRiddleEggs(eggCount) })));
  await app.tap(/^Hunters and hints/);
}

test('hunters take turns and are thanked by name', async ({ app }) => {
  await openOptions(app, 3);
  await addHunter(app, 'Mia');
  await addHunter(app, 'Leo');
  await app.tap('Back');
  await app.tap('Play');

  for (const name of ['Mia', 'Leo', 'Mia']) {
    await expect(app.getText(`${name}’s turn`)).toBeVisible();
    await app.tap('Found it!');
  }

  await expect(app.getText('Thank you, Mia and Leo!')).toBeVisible();
});

test('the final message appears only on the celebration', async ({ app, page }) => {
  await openOptions(app, 1);
  await app.getField('Final message').fill(COMPLETION_MESSAGE);
  await app.tap('Back');
  await app.tap('Play');
  await expect(app.getText('Egg 1 of 1')).toBeVisible();
  await expect(page.locator('body')).not.toContainText(COMPLETION_MESSAGE);

  await app.tap('Found it!');

  await expect(app.getText(COMPLETION_MESSAGE)).toBeVisible();
});
