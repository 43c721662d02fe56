/**
 * Lengths in CSS pixels. The smallest page is 765 x 990: WebKit lays out iOS's Letter page at 1.25
 * pixels per point. Chromium's A4 is 793 x 1122, and its Letter is 816 x 1056.
 *
 * iOS prints without margins and WebKit does not repeat table headers, so the document is split
 * into pages here, and each page has its own padding.
 */
export const PAGE_PADDING = 38;
export const CONTENT_WIDTH = 684;

export const CARDS_PER_ROW = 2;
export const ROWS_PER_PAGE = 2;
export const CARD_HEIGHT = 430;
export const CARD_TEXT_WIDTH = 282;
export const CARD_TEXT_HEIGHT = 258;
/** The horizontal and vertical space that the hint's box adds to its text. */
export const HINT_INSET = { width: 42, height: 22 };

export const ANSWER_ROWS_HEIGHT = 740;
export const ANSWER_TEXT_WIDTH = 360;
export const ANSWER_HUNTER_WIDTH = 110;
export const ANSWER_ROW_MIN_HEIGHT = 48;
export const ANSWER_ROW_PADDING = 6;
export const ANSWER_LABEL_FONT_SIZE = 15;
export const ANSWER_NOTE_FONT_SIZE = 12;

export const LINE_HEIGHT = 1.3;

/** In em. The font differs by device, so each value is an upper estimate for its class. */
function estimateCharacterWidth(character: string): number {
  if (/[ ,.'’!:;ijl]/.test(character)) return 0.31;
  if (/[frt]/.test(character)) return 0.44;
  if (/[mwMW@%]/.test(character)) return 1;
  if (/[a-z0-9]/.test(character)) return 0.6;
  const codePoint = character.codePointAt(0) ?? 0;
  // Capitals, accented Latin, Greek, Cyrillic, Hebrew and Arabic.
  if (codePoint < 0x900) return 0.78;
  // Indic scripts, Chinese, Japanese and Korean; then emoji.
  return codePoint < 0x2190 || (codePoint >= 0x2e80 && codePoint <= 0xffff) ? 1.05 : 1.3;
}

export function estimateLineCount(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(/\s+/)) {
    const widths = Array.from(word, estimateCharacterWidth);
    const wordWidth = widths.reduce((sum, width) => sum + width, 0);
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidthEm) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word that is wider than the line breaks between characters.
    for (const width of widths) {
      if (usedWidth + width > lineWidthEm) {
        lineCount += 1;
        usedWidth = 0;
      }
      usedWidth += width;
    }
    usedWidth += estimateCharacterWidth(' ');
  }
  return lineCount;
}

/** Estimates the height of one wrapped paragraph. The print view runs no script to measure it. */
export function estimateTextHeight(text: string | null, fontSize: number, width: number): number {
  return text ? estimateLineCount(text, width / fontSize) * fontSize * LINE_HEIGHT : 0;
}

/** Splits `items` in order into groups whose sizes sum to at most `capacity`. */
export function splitIntoGroups<Item>(
  items: Item[],
  capacity: number,
  getSize: (item: Item) => number = () => 1,
): Item[][] {
  const groups: Item[][] = [];
  let usedSize = 0;
  for (const item of items) {
    const size = getSize(item);
    const lastGroup = groups.at(-1);
    if (lastGroup && usedSize + size <= capacity) {
      lastGroup.push(item);
      usedSize += size;
    } else {
      groups.push([item]);
      usedSize = size;
    }
  }
  return groups;
}
