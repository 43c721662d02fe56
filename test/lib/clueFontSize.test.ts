import { getClueFontSize } from '../../lib/clueFontSize';

const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 40;

const getFontSize = (text, availableWidth = 320) =>
  getClueFontSize(text, availableWidth, MAX_FONT_SIZE);
const buildVerse = (lineLength, character = 'a') => `${character.repeat(lineLength)}\nshort`;

describe('the clue font size', () => {
  it.each(['Bed', '🐣', ''])('is the maximum for the short clue "%s"', (text) => {
    expect(getFontSize(text)).toBe(MAX_FONT_SIZE);
  });

  it.each([
    ['300 characters of prose', 'Look '.repeat(60)],
    ['a very long line of verse', buildVerse(290)],
  ])('stays readable for %s', (_description, text) => {
    expect(getFontSize(text)).toBe(MIN_FONT_SIZE);
  });

  it('stays readable before the width is measured', () => {
    expect(getFontSize('Look up', 0)).toBe(MIN_FONT_SIZE);
  });

  it('shrinks as the longest line of verse grows', () => {
    expect(getFontSize(buildVerse(26))).toBeLessThan(getFontSize(buildVerse(20)));
  });

  it('grows with the available width', () => {
    expect(getFontSize(buildVerse(26), 400)).toBeGreaterThan(getFontSize(buildVerse(26), 320));
  });

  it('is larger for prose, which may wrap, than for a line of verse', () => {
    expect(getFontSize('a'.repeat(26))).toBeGreaterThan(getFontSize(buildVerse(26)));
  });

  it('counts a character outside the basic plane once', () => {
    expect(getFontSize(buildVerse(20, '𝐚'))).toBe(getFontSize(buildVerse(20)));
  });
});
