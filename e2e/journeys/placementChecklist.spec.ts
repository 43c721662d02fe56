import { buildHunt } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';

const eggs = [
  { riddleId: 'classic-fridge' },
  { text: 'Where does Biscuit sleep?', answerNote: 'Dog bed', pin: '0042' },
];

async function openChecklist(app, options = {}) {
  await app.open(buildEditorScenario(buildHunt({ eggs, ...options })));
  await app.tap('Hiding list');
}

test('the list shows the note and PIN of an egg', async ({ app }) => {
  await openChecklist(app);

  await expect(app.getControl(/Dog bed/, 'checkbox')).toContainText('PIN 0042');
});

test('a checked egg stays checked after a reload', async ({ app, page }) => {
  await openChecklist(app);
  await app.tap(/Fridge/, 'checkbox');

  await page.reload();

  await expect(app.getControl(/Fridge/, 'checkbox')).toBeChecked();
  await expect(app.getText('1 of 2 hidden')).toBeVisible();
});

test('Reset clears the checked eggs', async ({ app }) => {
  await openChecklist(app);
  await app.tap(/Fridge/, 'checkbox');
  await app.tap('Back');

  await app.tap('More actions');
  await app.tap('Reset hunt');
  await app.tap('Reset');

  await app.tap('Hiding list');
  await expect(app.getControl(/Fridge/, 'checkbox')).not.toBeChecked();
});

test('during a hunt the list shows which eggs are still hidden', async ({ app }) => {
  await openChecklist(app, { foundCount: 1 });

  await expect(app.getControl(/Fridge/, 'checkbox')).toContainText('Found');
  await expect(app.getControl(/Dog bed/, 'checkbox')).toContainText('Still hidden');
});
