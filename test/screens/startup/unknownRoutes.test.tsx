import { getHuntRoutes } from '../../../lib/routes';
import { launchWith, screen, tap } from '../../support/app';
import { buildHunt } from '../../support/builders';
import { openRoute } from '../../support/navigation';
import { TEXT_EGGS } from '../../support/play';

const hunt = buildHunt({ eggs: TEXT_EGGS });
const huntRoutes = getHuntRoutes(hunt.id);
const unknownHuntRoutes = getHuntRoutes('unknown');

test.each([
  ['route', '/nowhere', 'page'],
  ['hunt in the editor', unknownHuntRoutes.editor, 'hunt'],
  ['hunt in the Clue Picker', unknownHuntRoutes.cluePicker, 'hunt'],
  ['hunt in the Theme screen', unknownHuntRoutes.theme, 'hunt'],
  ['hunt in the hiding list', unknownHuntRoutes.placementChecklist, 'hunt'],
  ['egg in the Clue Editor', huntRoutes.getEggRoute('unknown'), 'egg'],
  ['egg in Retake', huntRoutes.getRetakeRoute('unknown'), 'egg'],
  ['location', huntRoutes.getLocationRoute('unknown'), 'hiding spot'],
])('an unknown %s is explained and leads to Home', async (_, route, expectedSubject) => {
  await launchWith({ hunts: [hunt] });
  await openRoute(route);
  expect(screen.getByText(new RegExp(`couldn’t find that ${expectedSubject}`))).toBeOnTheScreen();

  await tap('Go to your hunts');
  expect(screen.getByText('Your hunts')).toBeOnTheScreen();
});
