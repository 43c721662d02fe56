import { countCodePoints } from './text';

const MIN_FONT_SIZE = 22;
/** The mean glyph width of the clue font, as a fraction of its size. */
const GLYPH_WIDTH_RATIO = 0.49;
const MAX_PROSE_LINE_COUNT = 4;

/** Returns the largest size at which verse keeps its lines, or prose fits four lines. */
export function getClueFontSize(text: string, availableWidth: number, maxFontSize: number): number {
  const lineLengths = text.split('\n').map(countCodePoints);
  const wrapCount = lineLengths.length === 1 ? MAX_PROSE_LINE_COUNT : 1;
  const lineLength = Math.max(...lineLengths) / wrapCount;
  const fittingSize = Math.floor(availableWidth / (lineLength * GLYPH_WIDTH_RATIO));
  return Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));
}
