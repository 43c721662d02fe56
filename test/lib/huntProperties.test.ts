import * as fc from 'fast-check';

import { parseHunt, serializeValue } from '../../lib/storedValues';
import { buildEditContext, buildHunt } from '../support/builders';
import { applyHuntEdit, huntEditArbitrary } from '../support/huntEditArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

/** Tracks `isStarted` from the edits, independently of the hunt's own fields. */
function checkAfterEachEdit(assertInvariant) {
  const editsArbitrary = fc.array(huntEditArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.property(editsArbitrary, (edits) => {
    let hunt = buildHunt();
    let isStarted = false;
    for (const edit of edits) {
      hunt = applyHuntEdit(hunt, edit, buildEditContext());
      if (edit.type === 'start') isStarted = true;
      if (edit.type === 'reset' || hunt.eggs.length === 0) isStarted = false;
      assertInvariant({ hunt, isStarted, unfoundEggs: hunt.eggs.filter((egg) => !egg.found) });
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('after any sequence of edits', () => {
  it('numbers the positions 1..N', () => {
    checkAfterEachEdit(({ hunt: { eggs } }) => {
      expect(eggs.map((egg) => egg.position)).toEqual(eggs.map((_egg, index) => index + 1));
    });
  });

  it('has the status that its eggs and progress imply', () => {
    checkAfterEachEdit(({ hunt, isStarted, unfoundEggs }) => {
      let expectedStatus = isStarted ? 'in_progress' : 'ready';
      if (unfoundEggs.length === 0) expectedStatus = 'finished';
      if (hunt.eggs.length === 0) expectedStatus = 'draft';
      expect(hunt.status).toBe(expectedStatus);
    });
  });

  it('has an unfound current egg while in progress, and none otherwise', () => {
    checkAfterEachEdit(({ hunt, unfoundEggs }) => {
      const allowedIds = hunt.status === 'in_progress' ? unfoundEggs.map(({ id }) => id) : [null];
      expect(allowedIds).toContain(hunt.currentEggId);
    });
  });

  it('is at the lowest unfound position in sequential mode', () => {
    checkAfterEachEdit(({ hunt, unfoundEggs }) => {
      if (!hunt.sequential || hunt.status !== 'in_progress') return;
      expect(hunt.currentEggId).toBe(unfoundEggs[0].id);
    });
  });

  it('has exactly one ledger entry per custom egg', () => {
    checkAfterEachEdit(({ hunt }) => {
      const customEggs = hunt.eggs.filter((egg) => egg.clueType !== 'library');
      expect(hunt.customClues.map(({ id }) => id).sort()).toEqual(
        customEggs.map((egg) => egg.customClueId).sort(),
      );
    });
  });

  it('reads back from its stored value unchanged', () => {
    checkAfterEachEdit(({ hunt }) => {
      expect(parseHunt(serializeValue(hunt)).value).toEqual(hunt);
    });
  });
});
