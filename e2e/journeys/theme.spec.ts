import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario } from '../support/scenarios';

async function expectBackgroundInPlay(app, backgroundId) {
  await app.tap('Play');
  await expect(app.getControl('Found it!')).toBeVisible();
  await expect(app.page.locator('img[src*="/backgrounds/"]:visible')).toHaveAttribute(
    'src',
    new RegExp(`/${backgroundId}\\.`),
  );
}

test.beforeEach(async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt({ eggs: buildRiddleEggs(1) })));
  await app.tap(/^Theme/);
});

test('Set applies the selected background to Play', async ({ app }) => {
  await app.tap('Living Room', 'radio');
  await app.tap('Set');

  await expectBackgroundInPlay(app, 'living-room');
});

test('Set applies the selected track to Play', async ({ app, page }) => {
  await app.tap('Tiptoe', 'radio');
  await app.tap('Set');
  await page.evaluate(() => {
    window.playedSources = [];
    HTMLMediaElement.prototype.play = async function recordSource() {
      window.playedSources.push(this.src);
    };
  });

  await app.tap('Play');

  await expect
    .poll(() => page.evaluate(() => window.playedSources))
    .toEqual([expect.stringContaining('/tiptoe.')]);
});

test('Back discards the selection', async ({ app }) => {
  await app.tap('Living Room', 'radio');
  await app.tap('Back');

  await expectBackgroundInPlay(app, 'meadow');
});

test('a locked background stays selected through the purchase', async ({ app }) => {
  await app.tap('Moonlit Wood, locked', 'radio');
  await expect(app.getControl('Set')).toHaveCount(0);

  await app.tap('Unlock');
  await app.tap(/^Unlock for/);
  await app.tap('Continue');
  await app.tap('Set');

  await expectBackgroundInPlay(app, 'moonlit-wood');
});
