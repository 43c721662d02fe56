import * as fc from 'fast-check';

import { EGG_COLORS } from '../../lib/hunt';
import {
  countHunterEggs,
  findHunterForEgg,
  formatTurn,
  getEggColor,
  getUnusedColor,
  setHunter,
} from '../../lib/hunters';
import { buildHunt, buildRiddleEggs } from '../support/builders';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const mia = { name: 'Mia', color: 'pink' };
const leo = { name: 'Leo', color: 'teal' };

describe('turns', () => {
  it('rotate by egg position', () => {
    const hunters = [1, 2, 3].map((position) => findHunterForEgg([mia, leo], position));
    expect(hunters).toEqual([mia, leo, mia]);
  });

  it('are absent without hunters', () => {
    expect(findHunterForEgg([], 1)).toBeUndefined();
  });

  it('are announced by name', () => {
    expect(formatTurn(mia)).toBe('Mia’s turn');
  });
});

describe('the shares of hunters, even with the same name', () => {
  function checkShares(assertInvariant) {
    const colorsArbitrary = fc.shuffledSubarray([...EGG_COLORS], { minLength: 1 });
    const property = fc.property(colorsArbitrary, fc.nat(40), (colors, eggCount) => {
      const hunters = colors.map((color) => ({ name: 'Sam', color }));
      const hunt = buildHunt({ hunters, eggs: buildRiddleEggs(eggCount) });
      const shares = hunt.hunters.map((hunter) => countHunterEggs(hunt, hunter));
      assertInvariant(shares, eggCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  it('differ by at most one egg', () => {
    checkShares((shares) => {
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    });
  });

  it('add up to the egg count', () => {
    checkShares((shares, eggCount) => {
      expect(shares.reduce((sum, share) => sum + share)).toBe(eggCount);
    });
  });
});

describe('egg colours', () => {
  it('follow the hunter whose turn it is', () => {
    expect(getEggColor([mia, leo], 4)).toBe('teal');
  });

  it('cycle through all six without hunters', () => {
    const colors = [7, 8, 9, 10, 11, 12].map((position) => getEggColor([], position));
    expect(colors).toEqual(EGG_COLORS);
  });

  it('offer a new hunter one that is unused', () => {
    expect(['pink', 'teal']).not.toContain(getUnusedColor([mia, leo]));
  });
});

describe('saving a hunter', () => {
  it('appends a new one', () => {
    expect(setHunter([mia], 1, leo)).toEqual([mia, leo]);
  });

  it('renames one in place', () => {
    const amelia = { ...mia, name: 'Amelia' };
    expect(setHunter([mia, leo], 0, amelia)).toEqual([amelia, leo]);
  });

  it('exchanges colours with the hunter who has the chosen one', () => {
    expect(setHunter([mia, leo], 0, { ...mia, color: 'teal' })).toEqual([
      { name: 'Mia', color: 'teal' },
      { name: 'Leo', color: 'pink' },
    ]);
  });

  it('never gives two hunters the same colour', () => {
    const changesArbitrary = fc.array(fc.tuple(fc.nat(5), fc.constantFrom(...EGG_COLORS)), {
      maxLength: 20,
      size: 'max',
    });
    const property = fc.property(changesArbitrary, (changes) => {
      const hunters = changes.reduce(
        (current, [index, color]) =>
          setHunter(current, Math.min(index, current.length), { name: 'Sam', color }),
        [],
      );
      expect(new Set(hunters.map(({ color }) => color)).size).toBe(hunters.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
