import { getHuntRoutes } from '../../lib/routes';
import { buildHunt } from '../../test/support/builders';

export const PASSCODE = '1234';

/** Returns the `app.open` options that show the editor of `hunt`, or `subpath` below it. */
export function buildEditorScenario(hunt, subpath = '', settings = {}) {
  return { hunts: [hunt], settings, path: getHuntRoutes(hunt.id).editor + subpath };
}

/** Returns the `app.open` options that show `hunt` in Play. Build it with a `foundCount`. */
export function buildPlayScenario(hunt, settings = {}) {
  return { hunts: [hunt], settings: { activeHuntId: hunt.id, ...settings }, path: '/play' };
}

/** Returns the `app.open` options that show the `subpath` screen of a hunt's only `egg`. */
export function buildEggScenario(egg, subpath = '/egg', settings = {}) {
  const hunt = buildHunt({ eggs: [egg] });
  return buildEditorScenario(hunt, `${subpath}/${hunt.eggs[0].id}`, settings);
}
