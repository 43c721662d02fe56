import {
  CARD_TEXT_HEIGHT,
  CARD_TEXT_WIDTH,
  estimateTextHeight,
  HINT_INSET,
  LINE_HEIGHT,
} from './layout';

const CLUE_FONT_SIZES = [28, 26, 24, 22, 21, 20, 19, 18, 17, 16, 15, 14, 13, 12, 11, 10];
const MIN_FONT_SIZE = 9;
const MAX_HINT_FONT_SIZE = 12;
/** Below this size, wrapping a verse's lines reads better than shrinking them. */
const MIN_UNWRAPPED_FONT_SIZE = 15;
const MAX_CLUE_LINE_COUNT = 12;
const LONG_HINT_LENGTH = 120;

export interface CardLayout {
  clueText: string;
  clueFontSize: number;
  hintFontSize: number;
  /** The height that the hint leaves for a photo. */
  photoHeight: number;
}

function estimateHintHeight(hint: string | null, fontSize: number): number {
  if (!hint) return 0;
  const textWidth = CARD_TEXT_WIDTH - HINT_INSET.width;
  // The hint is printed as one paragraph.
  return estimateTextHeight(hint.replace(/\s+/g, ' '), fontSize, textWidth) + HINT_INSET.height;
}

/** A clue with more lines than a card holds is printed as running verse, with slashes. */
function limitLineCount(clueText: string): string {
  const lines = clueText.split(/\r\n|[\r\n]/);
  if (lines.length <= MAX_CLUE_LINE_COUNT) return lines.join('\n');
  return lines.filter((line) => line.trim()).join(' / ');
}

/** Chooses the largest text that fits a card, and keeps a verse's lines whole where it can. */
export function computeCardLayout(rawClueText: string, hint: string | null): CardLayout {
  const clueText = limitLineCount(rawClueText);
  const lineCount = clueText.split('\n').length;
  const maxHintFontSize = (hint?.length ?? 0) > LONG_HINT_LENGTH ? 11 : MAX_HINT_FONT_SIZE;
  const getHintFontSize = (clueFontSize: number) =>
    Math.max(MIN_FONT_SIZE, Math.min(maxHintFontSize, clueFontSize - 2));
  const getClueHeight = (fontSize: number) =>
    estimateTextHeight(clueText, fontSize, CARD_TEXT_WIDTH);
  const getAvailableHeight = (clueFontSize: number) =>
    CARD_TEXT_HEIGHT - estimateHintHeight(hint, getHintFontSize(clueFontSize));

  const fittingSizes = CLUE_FONT_SIZES.filter(
    (fontSize) => getClueHeight(fontSize) <= getAvailableHeight(fontSize),
  );
  const unwrappedSize = fittingSizes.find(
    (fontSize) =>
      lineCount > 1 &&
      fontSize >= MIN_UNWRAPPED_FONT_SIZE &&
      getClueHeight(fontSize) <= lineCount * fontSize * LINE_HEIGHT,
  );
  const clueFontSize = unwrappedSize ?? fittingSizes[0] ?? MIN_FONT_SIZE;

  return {
    clueText,
    clueFontSize,
    hintFontSize: getHintFontSize(clueFontSize),
    photoHeight: Math.floor(getAvailableHeight(clueFontSize)),
  };
}
