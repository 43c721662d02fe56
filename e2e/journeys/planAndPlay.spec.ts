import { buildHunt, buildRiddleEggs, getRiddle } from '../../test/support/builders';
import {
  addClassicRiddles,
  addPhotoClue,
  addTextClue,
  createHunt,
  expectEggOrder,
} from '../support/actions';
import { createMousePointer, dragCard } from '../support/drag';
import { suspendLongTimeouts } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { buildPlayScenario } from '../support/scenarios';

const CUSTOM_CLUE = 'Where does Biscuit curl up after her long walk?';

function buildStartedHunt(options = {}) {
  return buildHunt({ eggs: buildRiddleEggs(3), foundCount: 0, ...options });
}

test('a hunt is planned, reordered and played to the end across a reload', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.getText('No hunts yet')).toBeVisible();
  await createHunt(app, 'Garden');
  await expect(app.getControl('Play')).toBeDisabled();
  await addClassicRiddles(app, ['Fridge', 'Shoes']);
  await addTextClue(app, { Clue: CUSTOM_CLUE, 'Where it’s hidden': 'Dog bed' });
  await expectEggOrder(app, ['Fridge', 'Shoes', 'Dog bed']);

  const pointer = createMousePointer(page);
  await dragCard(pointer, app.getEggCards().last(), app.getEggCards().first());
  await expectEggOrder(app, ['Dog bed', 'Fridge', 'Shoes']);

  await app.tap('Play');
  await expect(app.getText(CUSTOM_CLUE)).toBeVisible();
  await app.tap('Found it!');
  await expect(app.getText('Egg 2 of 3')).toBeVisible();

  await page.reload();
  await expect(app.getText(getRiddle('classic-fridge').text)).toBeVisible();
  await app.tap('Found it!');
  await expect(app.getText(getRiddle('classic-shoes').text)).toBeVisible();
  await app.tap('Found it!');
  await expect(app.getText('You found them all!')).toBeVisible();

  await app.tap('Back');
  await expect(app.getControl(/^Open Garden, Finished/)).toBeVisible();
});

test('a whole hunt makes no request to another origin', async ({ app, page, baseURL }) => {
  const origins = new Set();
  page.context().on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:') origins.add(url.origin);
  });
  page.on('websocket', (socket) => origins.add(new URL(socket.url()).origin));

  await app.open();
  await createHunt(app, 'Garden');
  await addClassicRiddles(app, ['Fridge']);
  await addTextClue(app, { Clue: CUSTOM_CLUE });
  await addPhotoClue(app);
  await app.tap(/^Theme/);
  await app.tap('Tiptoe', 'radio');
  await app.tap('Set');
  await app.tap('Play');
  await app.tap('Read to me');
  for (const position of [1, 2, 3]) {
    await expect(app.getText(`Egg ${position} of 3`)).toBeVisible();
    await app.tap('Found it!');
  }
  await expect(app.getText('You found them all!')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});

test('a sequential hunt unlocks each egg when the previous one is found', async ({ app }) => {
  await app.open(buildPlayScenario(buildStartedHunt({ sequential: true })));
  await expect(app.getControl('Egg 2, locked', 'img')).toBeVisible();

  await app.tap('Found it!');

  await expect(app.getText(getRiddle('classic-shoes').text)).toBeVisible();
  await expect(app.getControl('Egg 3, locked', 'img')).toBeVisible();
});

test('hunters can jump to any egg when the hunt is not sequential', async ({ app }) => {
  await app.open(buildPlayScenario(buildStartedHunt()));

  await app.tap('Egg 3, not found yet');

  await expect(app.getText(getRiddle('classic-bed').text)).toBeVisible();
});

test('Undo returns to the clue of the egg that was just found', async ({ app, page }) => {
  await app.open(buildPlayScenario(buildStartedHunt()));
  await suspendLongTimeouts(page);

  await app.tap('Found it!');
  await app.tap('Undo');

  await expect(app.getText(getRiddle('classic-fridge').text)).toBeVisible();
  await expect(app.getControl('Egg 1, current', 'img')).toBeVisible();
});
