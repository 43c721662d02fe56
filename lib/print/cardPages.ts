import { PHOTO_MISSING_MESSAGE } from '../eggLabels';
import { computeCardLayout } from './cardLayout';
import { escapeHtml, renderUserText } from './html';
import {
  BULB_SVG,
  getCardTint,
  RABBIT_SVG,
  renderMeadow,
  renderNumberBadge,
} from './illustrations';
import { CARDS_PER_ROW, estimateTextHeight, ROWS_PER_PAGE, splitIntoGroups } from './layout';
import type { PrintableEgg, PrintableHunt } from './PrintableHunt';

const TURN_FONT_SIZES = [14, 12, 10];
const TURN_MIN_FONT_SIZE = 8;
const TURN_TEXT_BOX = { width: 92, height: 40 };

/** The fields that hunters may see. */
type CardEgg = Omit<PrintableEgg, 'label' | 'placementNote' | 'pin'>;

function renderTurn(hunterName: string | null): string {
  if (!hunterName) return '';
  const fontSize =
    TURN_FONT_SIZES.find(
      (size) => estimateTextHeight(hunterName, size, TURN_TEXT_BOX.width) <= TURN_TEXT_BOX.height,
    ) ?? TURN_MIN_FONT_SIZE;
  return `<div class="turn" style="font-size: ${fontSize}px">
    <p class="turn-label">Your turn</p>${renderUserText('turn-name', hunterName)}
  </div>`;
}

function renderCard({ position, color, clueText, photoUri, hint, hunterName }: CardEgg): string {
  const layout = computeCardLayout(clueText ?? '', hint);
  let clue = `<p class="missing-photo">${PHOTO_MISSING_MESSAGE}</p>`;
  if (clueText !== null) {
    clue = renderUserText('clue', layout.clueText);
  } else if (photoUri !== null) {
    clue = `<img class="photo" alt="Photo clue" style="max-height: ${layout.clueHeight}px" src="${escapeHtml(photoUri)}">`;
  }
  const hintBox = hint
    ? `<div class="hint" style="font-size: ${layout.hintFontSize}px">${BULB_SVG}${renderUserText('hint-text', hint)}</div>`
    : '';

  return `<div class="cutout"><article class="card" style="background: ${getCardTint(color)}">
    ${renderNumberBadge(position, color)}${RABBIT_SVG}${renderTurn(hunterName)}
    <div class="panel">
      <div class="clue-area" style="font-size: ${layout.clueFontSize}px">${clue}</div>${hintBox}
    </div>
    ${renderMeadow(position)}
  </article></div>`;
}

export function renderCardPages({ name, eggs }: PrintableHunt): string {
  const rows = splitIntoGroups(eggs, CARDS_PER_ROW).map(
    (rowEggs) => `<div class="card-row">${rowEggs.map(renderCard).join('')}</div>`,
  );
  return splitIntoGroups(rows, ROWS_PER_PAGE)
    .map(
      (pageRows) => `<section class="page card-page">
        <header class="card-page-header">
          ${renderUserText('hunt-name', name)}<p>Print single-sided and cut along the dashes</p>
        </header>
        ${pageRows.join('')}
      </section>`,
    )
    .join('');
}
