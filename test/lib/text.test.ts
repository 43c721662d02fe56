import * as fc from 'fast-check';

import {
  countCodePoints,
  formatCount,
  formatList,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '../../lib/text';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

describe('counting text', () => {
  it.each([
    ['egg', 3],
    ['🐣', 1],
    ['👩‍👧', 3],
    ['بيضة', 4],
  ])('counts %s as %i code points', (text, expectedCount) => {
    expect(countCodePoints(text)).toBe(expectedCount);
  });
});

describe.each([
  ['CRLF', '\r\n'],
  ['CR', '\r'],
  ['LF', '\n'],
  ['the vertical tab that Word copies', '\v'],
  ['a line separator', '\u2028'],
  ['a paragraph separator', '\u2029'],
])('a line break written as %s', (_description, lineBreak) => {
  const text = `${lineBreak}Look up${lineBreak}${lineBreak}high${lineBreak}`;

  it('is kept inside multiline text', () => {
    expect(normalizeMultilineText(text)).toBe('Look up\n\nhigh');
  });

  it('becomes a space in single-line text', () => {
    expect(normalizeSingleLineText(text)).toBe('Look up high');
  });
});

describe.each([
  ['multiline', normalizeMultilineText],
  ['single-line', normalizeSingleLineText],
])('normalising %s text', (_description, normalizeText) => {
  it('trims spaces, tabs, non-breaking spaces and a byte order mark', () => {
    expect(normalizeText('\uFEFF \t\u00A0Garden\u3000 ')).toBe('Garden');
  });

  it.each([
    ['joined emoji', '👨‍👩‍👧'],
    ['an emoji with a variation selector', 'Eggs ❤️'],
    ['a flag with tag characters', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ['Hebrew and Arabic', 'ביצה بيضة'],
    ['Persian with a non-joiner', 'تخم\u200Cمرغ'],
    ['French with a non-breaking space', 'Où\u00A0?'],
    ['Japanese with full-width digits', 'たまご３個'],
    ['markup', '<b>"Tom" & Jerry</b>'],
  ])('keeps %s', (_textDescription, text) => {
    expect(normalizeText(text)).toBe(text);
  });

  it('changes nothing the second time, so the counter matches the saved text', () => {
    const unit = fc.constantFrom(...'a🐣 \t\r\n\v\f\u0001\u0085\u00A0\u200B\u200F\u2028\u202C');
    const property = fc.property(fc.string({ unit }), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('formatting', () => {
  it('uses the singular only for a count of one', () => {
    const counts = [0, 1, 2].map((count) => formatCount(count, 'egg'));
    expect(counts).toEqual(['0 eggs', '1 egg', '2 eggs']);
  });

  it.each([
    [[], ''],
    [['Mia'], 'Mia'],
    [['Mia', 'Leo'], 'Mia and Leo'],
    [['Mia', 'Leo', 'Ava'], 'Mia, Leo and Ava'],
  ])('joins %j', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });
});
