import {
  CARD_TEXT_HEIGHT,
  CARD_TEXT_WIDTH,
  estimateLineCount,
  estimateTextHeight,
  HINT_INSET,
  LINE_HEIGHT,
} from './layout';

const CLUE_FONT_SIZES = [28, 26, 24, 22, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8];
const HINT_FONT_SIZES = [12, 11, 10, 9, 8];
/** Fits a clue and a hint of 300 emoji each. */
const MIN_FONT_SIZE = 7;
/** Below this size, wrapping a verse's lines reads better than shrinking them. */
const MIN_UNWRAPPED_FONT_SIZE = 15;
const MAX_CLUE_LINE_COUNT = 12;
const PREFERRED_MAX_HINT_HEIGHT = 130;

interface CardLayout {
  clueText: string;
  clueFontSize: number;
  hintFontSize: number;
  /** The height that the hint leaves for the clue's text or photo. */
  clueHeight: number;
}

function estimateHintHeight(hint: string | null, fontSize: number): number {
  if (!hint) return 0;
  return estimateTextHeight(hint, fontSize, CARD_TEXT_WIDTH - HINT_INSET.width) + HINT_INSET.height;
}

/** A clue with more lines than a card holds becomes one paragraph, with slashes between lines. */
function splitClueLines(clueText: string): string[] {
  const lines = clueText.split(/\r\n|[\r\n]/);
  if (lines.length <= MAX_CLUE_LINE_COUNT) return lines;
  return [lines.filter((line) => line.trim()).join(' / ')];
}

/** Chooses the largest size that fits, and keeps a verse's lines whole where it can. */
function chooseClueFontSize(lines: string[], clueHeight: number): number {
  const countWrappedLines = (fontSize: number) =>
    lines.reduce((sum, line) => sum + estimateLineCount(line, CARD_TEXT_WIDTH / fontSize), 0);

  const fittingSizes = CLUE_FONT_SIZES.filter(
    (fontSize) => countWrappedLines(fontSize) * fontSize * LINE_HEIGHT <= clueHeight,
  );
  const unwrappedSize = fittingSizes.find(
    (fontSize) =>
      lines.length > 1 &&
      fontSize >= MIN_UNWRAPPED_FONT_SIZE &&
      countWrappedLines(fontSize) === lines.length,
  );
  return unwrappedSize ?? fittingSizes[0] ?? MIN_FONT_SIZE;
}

export function computeCardLayout(clueText: string, hint: string | null): CardLayout {
  const hintFontSize =
    HINT_FONT_SIZES.find((size) => estimateHintHeight(hint, size) <= PREFERRED_MAX_HINT_HEIGHT) ??
    MIN_FONT_SIZE;
  const clueHeight = Math.floor(CARD_TEXT_HEIGHT - estimateHintHeight(hint, hintFontSize));
  const lines = splitClueLines(clueText);

  return {
    clueText: lines.join('\n'),
    clueFontSize: chooseClueFontSize(lines, clueHeight),
    hintFontSize,
    clueHeight,
  };
}
