import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { enterCode, launchWith, relaunchApp, screen, tap } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { PASSCODE, queryGate } from '../../support/gate';
import { openRoute } from '../../support/navigation';

let services;

async function tapAndUnlock(...buttonNames) {
  for (const name of buttonNames) await tap(name);
  await enterCode(PASSCODE);
}

beforeEach(async () => {
  services = await launchWith({
    hunts: [
      buildHunt({ name: 'Garden', eggs: buildRiddleEggs(2) }),
      buildHunt({ name: 'Park', eggs: buildRiddleEggs(2), foundCount: 1 }),
    ],
    settings: { passcode: PASSCODE },
  });
});

describe('one correct entry', () => {
  test('opens the screens under the editor', async () => {
    await tapAndUnlock(/^Open Garden/);
    await tap('Hiding list');
    await tap('Back');
    await tap(/^Theme/);

    expect(screen.getByRole('button', { name: 'Set' })).toBeOnTheScreen();
  });

  test('covers the actions in the editor’s menu', async () => {
    await tapAndUnlock(/^Open Garden/);
    await tap('More actions');
    await tap('Delete');

    expect(queryGate()).toBeNull();
    expect(screen.getByText('Delete “Garden”?')).toBeOnTheScreen();
  });

  test('for New hunt carries into the editor', async () => {
    await tapAndUnlock('New hunt');
    await tap('Create');

    expect(screen.getByRole('button', { name: 'Add egg' })).toBeOnTheScreen();
  });

  test('for a hunt in progress carries past the confirmation', async () => {
    await tapAndUnlock(/^Open Park/);
    await tap('Edit hunt');

    expect(screen.getByRole('button', { name: 'Add egg' })).toBeOnTheScreen();
  });
});

describe('the planner’s screens are locked again after', () => {
  test.each([
    ['Back from the editor', [/^Open Garden/], () => tap('Back')],
    ['cancelling New hunt', ['New hunt'], () => tap('Cancel')],
    ...ANDROID_BACK_CASES.flatMap(([description, pressBack]) => [
      [`${description} from Settings`, ['Settings'], pressBack],
      [`${description} from New hunt`, ['New hunt'], pressBack],
    ]),
    ['Back from a new hunt', ['New hunt'], () => tap('Create').then(() => tap('Back'))],
    ['cancelling the edit of a hunt in progress', [/^Open Park/], () => tap('Cancel')],
    ['Duplicate on Home', ['More actions for Garden', 'Duplicate'], async () => {}],
    ['Delete on Home', ['More actions for Garden', 'Delete'], () => tap('Delete')],
    ['Reset on Home', ['More actions for Park', 'Reset hunt'], () => tap('Reset')],
    ['leaving Play', ['Play Garden', 'Back'], async () => {}],
    ['a force-close in the editor', [/^Open Garden/], () => relaunchApp(services)],
    [
      'deleting the hunt in its editor',
      [/^Open Garden/],
      async () => {
        for (const name of ['More actions', 'Delete', 'Delete']) await tap(name);
      },
    ],
  ])('%s', async (_, buttonNames, returnHome) => {
    await tapAndUnlock(...buttonNames);
    await returnHome();
    await openRoute('/settings');
    await tap('Settings');

    expect(queryGate()).toBeOnTheScreen();
    expect(screen).toHavePathname('/');
  });
});
