import { getHuntRoutes, routes } from '../../lib/routes';
import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { passAdultCheck, pressHoldButton } from '../support/adultCheck';
import { expect, test } from '../support/fixtures';
import { PASSCODE } from '../support/scenarios';

const INCORRECT_PASSCODE = '9999';
const hunt = buildHunt({ eggs: buildRiddleEggs(2) });
const editorPath = getHuntRoutes(hunt.id).editor;
const homeScenario = { hunts: [hunt], settings: { passcode: PASSCODE } };

function getGate(app) {
  return app.getControl('Grown-ups only', 'dialog');
}

async function startPlay(app) {
  await app.open(homeScenario);
  await app.tap(/^Open Garden/);
  await app.enterCode(PASSCODE);
  await app.tap('Play');
  await expect(app.getText('Egg 1 of 2')).toBeVisible();
}

test('a passcode set in Settings guards the editor', async ({ app }) => {
  await app.open({ hunts: [hunt] });
  await app.tap('Settings');
  await app.tap(/^Set passcode/);
  await app.enterCode(PASSCODE);
  await expect(app.getText('Type it again')).toBeVisible();
  await app.enterCode(PASSCODE);
  await app.tap('Back');

  await app.tap(/^Open Garden/);
  await expect(getGate(app)).toBeVisible();

  await app.enterCode(PASSCODE);
  await expect(app.getEggCards()).toHaveCount(2);
});

test('a typed editor URL opens Home while the planner is locked', async ({ app }) => {
  await app.open({ ...homeScenario, path: editorPath });

  await expect(app.getText('Your hunts')).toBeVisible();
  await expect(app.getEggCards()).toHaveCount(0);
});

test('the browser’s Back during Play returns to Play', async ({ app, page }) => {
  // Play replaces the entries of its own page load, so an earlier load supplies one to go back to.
  await app.open({ ...homeScenario, query: { entry: 'earlier' } });
  await expect(app.getText('Your hunts')).toBeVisible();
  await startPlay(app);

  await page.goBack();

  await expect(page).toHaveURL(/\/play/);
  await expect(app.getText('Egg 1 of 2')).toBeVisible();
  await expect(app.getText(/^(Your hunts|Fridge)$/)).toHaveCount(0);
});

test.describe('during Play', () => {
  test.beforeEach(({ app }) => startPlay(app));

  test('the passcode leaves for Home', async ({ app }) => {
    await app.tap('Back');
    await app.enterCode(PASSCODE);

    await expect(app.getControl('Resume Garden')).toBeVisible();
  });

  test('an incorrect passcode keeps Play open', async ({ app }) => {
    await app.tap('Back');
    await app.enterCode(INCORRECT_PASSCODE);
    await expect(app.getText('That’s not the passcode.')).toBeVisible();
    await app.tap('Close');

    await expect(app.getControl('Found it!')).toBeVisible();
  });

  const typedPaths = {
    Home: routes.home,
    Settings: routes.settings,
    'the editor': editorPath,
    'an unknown page': '/unknown',
  };
  for (const [screenName, path] of Object.entries(typedPaths)) {
    test(`a typed URL of ${screenName} returns to Play`, async ({ app, page }) => {
      await page.goto(path);

      await expect(app.getControl('Found it!')).toBeVisible();
      await expect(page).toHaveURL('/play');
    });
  }
});

test.describe('at the gate', () => {
  test.beforeEach(async ({ app }) => {
    await app.open(homeScenario);
    await app.tap(/^Open Garden/);
  });

  test('five incorrect entries start a lockout that survives a reload', async ({ app, page }) => {
    await app.enterCode(INCORRECT_PASSCODE.repeat(5));
    await expect(app.getText(/^Try again in/)).toBeVisible();

    await page.reload();
    await app.tap(/^Open Garden/);

    await expect(app.getText(/^Try again in/)).toBeVisible();
    await expect(app.getControl('1')).toBeDisabled();
  });

  test('the adult check clears a forgotten passcode and keeps the hunt', async ({ app }) => {
    await app.tap('Forgot passcode?');

    await passAdultCheck(app);
    await expect(app.getText('Passcode cleared')).toBeVisible();
    await app.tap('Not now');

    await expect(app.getEggCards()).toHaveCount(2);
  });

  test('releasing the adult check early hides the sum', async ({ app, page }) => {
    await app.tap('Forgot passcode?');
    await pressHoldButton(app);
    await expect(app.getText(/^\d+ × /)).toBeVisible();

    await page.mouse.up();

    await expect(app.getText('? × ? + ?')).toBeVisible();
  });
});
