import * as fc from 'fast-check';

import { ADULT_CHECK_HOLD_MS, generateAdultCheckSum } from '../../lib/adultCheck';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { randomArbitrary } from '../support/randomArbitrary';

const sumArbitrary = randomArbitrary.map(generateAdultCheckSum);
const EXTREME_SUMS = [0, 1 - Number.EPSILON].map((value) => [generateAdultCheckSum(() => value)]);

function checkSums(assertInvariant) {
  const property = fc.property(sumArbitrary, assertInvariant);
  fc.assert(property, { ...PROPERTY_OPTIONS, examples: EXTREME_SUMS });
}

describe('the adult check', () => {
  it('is held for 3 seconds', () => {
    expect(ADULT_CHECK_HOLD_MS).toBe(3000);
  });

  it('multiplies a number beyond the times tables and adds two digits', () => {
    checkSums(({ expression }) => {
      expect(expression).toMatch(/^1[3-9] × [3-9] \+ \d\d$/);
    });
  });

  it('expects the value of the shown sum', () => {
    checkSums(({ expression, answer }) => {
      const [multiplicand, multiplier, addend] = expression.match(/\d+/g).map(Number);
      expect(answer).toBe(String(multiplicand * multiplier + addend));
    });
  });

  it('always has a three-digit answer, so the pad gives no hint', () => {
    checkSums(({ answer }) => {
      expect(answer).toHaveLength(3);
    });
  });

  it('has too many answers to guess', () => {
    const answers = fc.sample(sumArbitrary, PROPERTY_OPTIONS).map(({ answer }) => answer);
    expect(new Set(answers).size).toBeGreaterThan(50);
  });
});
