import { act } from 'expo-router/testing-library';

import { redirectSystemPath } from '../../../app/+native-intent';
import { getHuntRoutes, routes } from '../../../lib/routes';
import { getRenderedText } from '../../support/accessibility';
import { advanceTime, launchWith, screen } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { PASSCODE } from '../../support/gate';
import { openRoute } from '../../support/navigation';

const hunt = buildHunt({
  eggs: [{ text: 'First clue', answerNote: 'By the compost' }],
  foundCount: 0,
});
const huntRoutes = getHuntRoutes(hunt.id);
const PLANNER_ROUTES = [
  ...Object.values(routes).filter((route) => route !== routes.home),
  ...Object.values(huntRoutes).filter((route) => typeof route === 'string'),
  huntRoutes.getEggRoute(hunt.eggs[0].id),
  huntRoutes.getRetakeRoute(hunt.eggs[0].id),
  huntRoutes.getLocationRoute('fridge'),
];

test('the native intent handler ignores every link', () => {
  expect(redirectSystemPath({ path: 'cottontrail://settings', initial: true })).toBeNull();
});

describe.each([
  ['on Home', null, '/'],
  ['in Play', hunt.id, '/play'],
])('with a passcode, %s', (_, activeHuntId, expectedPathname) => {
  const storedData = { hunts: [hunt], settings: { passcode: PASSCODE, activeHuntId } };

  test('a link that launches the app does not get past the gate', async () => {
    await launchWith({ ...storedData, url: huntRoutes.placementChecklist });

    expect(screen).toHavePathname(expectedPathname);
  });

  test('a link that arrives while the app runs does not get past the gate', async () => {
    const addEventListener = jest.spyOn(require('expo-linking'), 'addEventListener');
    await launchWith(storedData);
    const [, handleLink] = addEventListener.mock.lastCall;
    await act(() => handleLink({ url: `cottontrail://${huntRoutes.editor}` }));
    await advanceTime(500);

    expect(screen).toHavePathname(expectedPathname);
  });

  test('the route guards refuse every planner route', async () => {
    await launchWith(storedData);
    for (const route of PLANNER_ROUTES) {
      await openRoute(route);

      expect([route, screen.getPathname()]).toEqual([route, expectedPathname]);
      expect(getRenderedText()).not.toContain('By the compost');
    }
  });
});

test.each(['/', '/nowhere'])('the route guards refuse %s during Play', async (route) => {
  await launchWith({ hunts: [hunt], settings: { passcode: PASSCODE, activeHuntId: hunt.id } });
  await openRoute(route);

  expect(screen).toHavePathname('/play');
});

test('the route guards refuse Play when no hunt is being played', async () => {
  await launchWith({ hunts: [hunt] });
  await openRoute('/play');

  expect(screen).toHavePathname('/');
});
