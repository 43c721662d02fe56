import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { expectEggOrder } from '../support/actions';
import { getCenter } from '../support/AppDriver';
import {
  createMousePointer,
  createTouchPointer,
  dragCard,
  moveCard,
  movePointer,
} from '../support/drag';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';
import { readStoredHunts } from '../support/storage';

function openEditor(app, eggCount) {
  return app.open(buildEditorScenario(buildHunt({ eggs: buildRiddleEggs(eggCount) })));
}

test('an order set with the mouse survives a reload', async ({ app, page }) => {
  const expectedOrder = ['Kitchen table', 'Fridge', 'Shoes', 'Bed'];
  await openEditor(app, 4);

  const pointer = createMousePointer(page);
  await dragCard(pointer, app.getEggCards().last(), app.getEggCards().first());
  await expectEggOrder(app, expectedOrder);

  await page.reload();
  await expectEggOrder(app, expectedOrder);
});

test('a card dropped exactly on a position is saved there', async ({ app, page }) => {
  await openEditor(app, 3);

  const pointer = createMousePointer(page);
  await dragCard(pointer, app.getEggCards().last(), app.getEggCards().first(), 0);

  await expectEggOrder(app, ['Bed', 'Fridge', 'Shoes']);
});

test('a card held at the bottom edge scrolls a long list', async ({ app, page }) => {
  const pointer = createMousePointer(page);
  await openEditor(app, 30);
  const listBox = await page.getByTestId('egg-list').boundingBox();

  await moveCard(pointer, app.getEggCards().first(), listBox.y + listBox.height - 10);
  await expect(app.getControl(/^Egg 30: /)).toBeInViewport({ timeout: 30_000 });
  await pointer.release();

  const getDroppedPosition = async () => {
    const [hunt] = await readStoredHunts(page);
    return hunt.eggs.find((egg) => egg.libraryRiddleId === 'classic-fridge').position;
  };
  await expect.poll(getDroppedPosition).toBeGreaterThan(25);
});

test('a card stays visible while it is dragged far from its position', async ({ app, page }) => {
  await openEditor(app, 50);
  const listBox = await page.getByTestId('egg-list').boundingBox();
  const card = app.getControl(/^Egg 10: /);
  await card.scrollIntoViewIfNeeded();

  await moveCard(createMousePointer(page), card, listBox.y + listBox.height - 10);
  await expect(app.getControl(/^Egg 50: /)).toBeInViewport({ timeout: 40_000 });

  await expect(card).toBeInViewport();
});

test.describe('on a touchscreen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a long press drags a card', async ({ app, page }) => {
    await openEditor(app, 3);

    const pointer = createTouchPointer(page);
    await dragCard(pointer, app.getEggCards().first(), app.getEggCards().last());

    await expectEggOrder(app, ['Shoes', 'Bed', 'Fridge']);
  });

  test('a swipe scrolls the list and moves no card', async ({ app, page }) => {
    await openEditor(app, 12);
    const start = await getCenter(app.getEggCards().nth(2));
    const storedHunts = await readStoredHunts(page);

    const pointer = createTouchPointer(page);
    await movePointer(page, pointer, { start, targetY: start.y - 350 });
    await pointer.release();

    await expect(app.getControl('Rename Garden')).not.toBeInViewport();
    expect(await readStoredHunts(page)).toEqual(storedHunts);
  });
});
