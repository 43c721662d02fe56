import { buildHunt } from '../../test/support/builders';
import { passAdultCheck } from '../support/adultCheck';
import { expect, test } from '../support/fixtures';
import { buildPlayScenario, PASSCODE } from '../support/scenarios';

const hunt = buildHunt({
  eggs: [
    { riddleId: 'classic-fridge' },
    { text: 'Where does Biscuit sleep?', answerNote: 'Dog bed', pin: '0042' },
    { riddleId: 'classic-shoes' },
  ],
  foundCount: 1,
});

test('without a passcode, the adult check guards grown-up help', async ({ app }) => {
  await app.open(buildPlayScenario(hunt));

  await app.tap('Grown-up help');
  await expect(app.getControl('Grown-up help', 'dialog')).toHaveCount(0);

  await passAdultCheck(app);
  await expect(app.getControl('Grown-up help', 'dialog')).toBeVisible();
});

test.describe('after the passcode', () => {
  test.beforeEach(async ({ app }) => {
    await app.open(buildPlayScenario(hunt, { passcode: PASSCODE }));
    await app.tap('Grown-up help');
    await app.enterCode(PASSCODE);
  });

  test('the answer is shown until the hunt goes on', async ({ app, page }) => {
    await app.tap(/^Show where egg 2 is/);
    await expect(app.getText('Dog bed')).toBeVisible();

    await app.tap('Back to the hunt');
    await expect(page.locator('body')).not.toContainText('Dog bed');
  });

  test('an egg counts as found without its PIN', async ({ app }) => {
    await app.tap(/^Count it as found/);

    await expect(app.getText('Egg 3 of 3')).toBeVisible();
    await expect(app.getControl('Egg 2, found', 'img')).toBeVisible();
  });

  test('the last found egg can be put back', async ({ app }) => {
    await app.tap(/^Put back egg 1/);

    await expect(app.getControl('Egg 1, current', 'img')).toBeVisible();
  });
});
