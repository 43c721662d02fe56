import { buildHunt } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';
import { SAMPLE_PHOTO_FILE_NAME } from '../support/storage';

/** Returns the printed document. */
async function printHunt(app, options) {
  await app.open(buildEditorScenario(buildHunt(options), '/checklist'));
  await app.tap('Print');
  return app.page.frameLocator('iframe[title="Print preview"]');
}

test('markup in the user’s text is printed as text', async ({ app }) => {
  const [name, text, hint, answerNote, hunterName] = ['A', 'B', 'C', 'D', 'E'].map(
    (marker) => `<mark>${marker}&lt;</mark>`,
  );

  const printout = await printHunt(app, {
    name,
    eggs: [{ text, hint, answerNote }],
    hunters: [{ name: hunterName, color: 'pink' }],
  });

  for (const userText of [name, text, hint, answerNote, hunterName]) {
    await expect(printout.locator('body')).toContainText(userText);
  }
  await expect(printout.locator('mark')).toHaveCount(0);
});

test('answers are printed only on the answer sheet', async ({ app }) => {
  const eggs = [{ text: 'Where does Biscuit sleep?', answerNote: 'Dog bed', pin: '0042' }];

  const printout = await printHunt(app, { eggs });

  await expect(printout.locator('.answer-page')).toContainText(/Dog bed.*0042/s);
  await expect(printout.locator('.card-page')).not.toContainText(/Dog bed|0042/);
});

test('a photo clue is printed on its card', async ({ app }) => {
  const printout = await printHunt(app, { eggs: [{ photoUri: SAMPLE_PHOTO_FILE_NAME }] });

  await expect(printout.locator('.card img')).not.toHaveJSProperty('naturalWidth', 0);
});
