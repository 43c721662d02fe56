import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { expectEggOrder, takePhoto } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario, buildPlayScenario } from '../support/scenarios';

test('a double click on Create makes one hunt', async ({ app }) => {
  await app.open();
  await app.tap('New hunt');

  await app.doubleTap('Create');

  await app.tap('Back');
  await expect(app.getControl(/^Open Easter egg hunt/)).toHaveCount(1);
});

test('a double click on Found it! marks one egg', async ({ app }) => {
  await app.open(buildPlayScenario(buildHunt({ eggs: buildRiddleEggs(3), foundCount: 0 })));

  await app.doubleTap('Found it!');

  await expect(app.getText('Egg 2 of 3')).toBeVisible();
  await expect(app.getControl(/^Egg \d, found$/, 'img')).toHaveCount(1);
});

test('a double click on Unlock does not dismiss the confirmation', async ({ app }) => {
  await app.open({ path: '/premium' });

  await app.doubleTap(/^Unlock for/);

  await expect(app.getText('Premium unlocked. Thank you!')).toBeVisible();
});

test('a double click on a keypad key enters two digits', async ({ app }) => {
  await app.open({ path: '/settings/passcode' });

  await app.doubleTap('7');

  await expect(app.getControl('2 of 4 digits entered', 'img')).toBeVisible();
});

test.describe('in the editor', () => {
  test.beforeEach(({ app }) => app.open(buildEditorScenario(buildHunt())));

  test('a double click on Add egg opens one picker', async ({ app }) => {
    await app.doubleTap('Add egg');

    await app.tap('Close');
    await expect(app.getControl('Rename Garden')).toBeVisible();
  });

  test('a double click on a riddle adds one egg', async ({ app }) => {
    await app.tap('Add egg');
    await app.tap(/^Classic/);

    await app.doubleTap(/^Add riddle: Fridge/);

    await app.tap('Done');
    await expectEggOrder(app, ['Fridge']);
  });

  test('a double click on Save adds one clue', async ({ app }) => {
    await app.tap('Add egg');
    await app.tap('Write', 'tab');
    await app.getField('Clue').fill('Look under the rug.');

    await app.doubleTap('Save');

    await expectEggOrder(app, ['Your clue']);
  });

  test('a double click on Use photo adds one clue', async ({ app }) => {
    await app.tap('Add egg');
    await app.tap('Photo', 'tab');
    await takePhoto(app);

    await app.doubleTap('Use photo');

    await app.tap('Save');
    await expectEggOrder(app, ['Photo clue']);
  });

  test('a double click on Add 8 eggs adds eight', async ({ app }) => {
    await app.tap('Quick hunt');

    await app.doubleTap('Add 8 eggs');

    await expect(app.getText('8 eggs · hold to move')).toBeVisible();
  });
});
