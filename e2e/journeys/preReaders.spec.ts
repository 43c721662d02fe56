import { buildHunt, getRiddle } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario, buildPlayScenario } from '../support/scenarios';

const SPEECH_LOG_PREFIX = '[speech] ';
const riddle = getRiddle('classic-sofa');
const eggs = [{ riddleId: riddle.id }];
const playScenario = buildPlayScenario(buildHunt({ eggs, foundCount: 0 }));

/** Returns the text that the fake speech service logs. */
async function readAloud(app) {
  const [message] = await Promise.all([
    app.page.waitForEvent('console', (entry) => entry.text().startsWith(SPEECH_LOG_PREFIX)),
    app.tap('Read to me'),
  ]);
  return message.text().slice(SPEECH_LOG_PREFIX.length);
}

test('Read to me speaks only the clue while the hint is closed', async ({ app }) => {
  await app.open(playScenario);

  expect(await readAloud(app)).toBe(riddle.text);
});

test('Read to me speaks the open hint after the clue', async ({ app }) => {
  await app.open(playScenario);
  await app.tap('Show hint');

  expect(await readAloud(app)).toBe(`${riddle.text}\n\n${riddle.hint}`);
});

test('Read to me is absent without an on-device voice', async ({ app }) => {
  await app.open({ ...playScenario, query: { voice: 'none' } });
  await app.tap('Show hint');

  await expect(app.getControl('Read to me')).toHaveCount(0);
});

test('a hint has no picture by default', async ({ app }) => {
  await app.open(playScenario);

  await app.tap('Show hint');

  await expect(app.getText(riddle.hint)).toBeVisible();
  await expect(app.getControl(/^Picture hint/, 'img')).toHaveCount(0);
});

test('Picture hints adds the location’s picture to the hint', async ({ app }) => {
  await app.open(buildEditorScenario(buildHunt({ eggs })));
  await app.tap(/^Hunters and hints/);
  await app.tap(/^Picture hints/, 'switch');
  await app.tap('Back');
  await app.tap('Play');

  await app.tap('Show hint');

  await expect(app.getControl('Picture hint: Sofa', 'img')).toBeVisible();
});
