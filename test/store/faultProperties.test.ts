import * as fc from 'fast-check';

import { getPhotoFileNames } from '../../lib/huntEdits';
import { actionsArbitrary, simulateActions } from '../support/actionSimulation';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

function checkSnapshots(settings, assertInvariant) {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    (await simulateActions(actions, settings)).forEach(assertInvariant);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('any sequence of actions, failed writes and restarts', () => {
  it('loses no confirmed save', () =>
    checkSnapshots({ premium: true }, ({ storedHunts, confirmedVersions }) => {
      for (const { huntId, versions } of confirmedVersions) {
        const storedHunt = storedHunts.find(({ id }) => id === huntId);
        expect([...new Set(versions)]).toContainEqual(storedHunt);
      }
    }));

  it('leaves no egg that points to a deleted photo', () =>
    checkSnapshots({ premium: true }, ({ hunts, storedHunts, photoFiles }) => {
      const referencedFiles = [...hunts, ...storedHunts].flatMap(getPhotoFileNames);
      expect(referencedFiles.filter((fileName) => !photoFiles.includes(fileName))).toEqual([]);
    }));

  it('never gives a free user a fourth custom clue', () =>
    checkSnapshots({ premium: false }, ({ hunts }) => {
      const eggs = hunts.flatMap((hunt) => hunt.eggs);
      expect(eggs.filter((egg) => egg.clueType !== 'library').length).toBeLessThanOrEqual(3);
    }));
});
