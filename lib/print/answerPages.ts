import { renderUserText } from './html';
import { RABBIT_SVG, renderNumberBadge } from './illustrations';
import {
  ANSWER_HUNTER_WIDTH,
  ANSWER_LABEL_FONT_SIZE,
  ANSWER_NOTE_FONT_SIZE,
  ANSWER_ROW_MIN_HEIGHT,
  ANSWER_ROW_PADDING,
  ANSWER_ROWS_HEIGHT,
  ANSWER_TEXT_WIDTH,
  estimateTextHeight,
  splitIntoGroups,
} from './layout';
import type { PrintableEgg, PrintableHunt } from './PrintableHunt';

interface Column {
  className: string;
  heading: string;
  renderCell(egg: PrintableEgg): string;
}

/** The hunter and PIN columns appear only when an egg has a value for them. */
function listColumns(eggs: PrintableEgg[]): Column[] {
  const columns: (Column | false)[] = [
    {
      className: 'number',
      heading: 'Egg',
      renderCell: (egg) => renderNumberBadge(egg.position, egg.color),
    },
    {
      className: 'location',
      heading: 'Hiding spot',
      renderCell: (egg) =>
        renderUserText('label', egg.label) + renderUserText('note', egg.placementNote),
    },
    eggs.some((egg) => egg.hunterName) && {
      className: 'hunter',
      heading: 'Hunter',
      renderCell: (egg) => renderUserText('hunter-name', egg.hunterName),
    },
    eggs.some((egg) => egg.pin) && {
      className: 'pin',
      heading: 'PIN',
      renderCell: (egg) => renderUserText('pin-digits', egg.pin),
    },
    { className: 'placed', heading: 'Hidden', renderCell: () => '<div class="checkbox"></div>' },
  ];
  return columns.filter((column) => column !== false);
}

function estimateRowHeight({ label, placementNote, hunterName }: PrintableEgg): number {
  const textHeight = Math.max(
    estimateTextHeight(label, ANSWER_LABEL_FONT_SIZE, ANSWER_TEXT_WIDTH) +
      estimateTextHeight(placementNote, ANSWER_NOTE_FONT_SIZE, ANSWER_TEXT_WIDTH),
    estimateTextHeight(hunterName, ANSWER_NOTE_FONT_SIZE, ANSWER_HUNTER_WIDTH),
  );
  return Math.max(ANSWER_ROW_MIN_HEIGHT, textHeight + 2 * ANSWER_ROW_PADDING + 1);
}

export function renderAnswerPages({ name, eggs }: PrintableHunt): string {
  const columns = listColumns(eggs);
  const renderCells = (getContent: (column: Column) => string) =>
    columns
      .map((column) => `<div class="${column.className}">${getContent(column)}</div>`)
      .join('');
  const renderRow = (egg: PrintableEgg) =>
    `<div class="answer-row">${renderCells((column) => column.renderCell(egg))}</div>`;

  const pages = splitIntoGroups(eggs, ANSWER_ROWS_HEIGHT, estimateRowHeight);
  return pages
    .map((pageEggs, index) => {
      const pageLabel = pages.length > 1 ? ` · Page ${index + 1} of ${pages.length}` : '';
      return `<section class="page answer-page">
        <header class="answer-header">
          <p class="overline">Grown-ups only${pageLabel}</p>
          <h1>Answer sheet</h1>
          ${renderUserText('hunt-name', name)}${RABBIT_SVG}
        </header>
        <div class="answer-headings overline">${renderCells((column) => column.heading)}</div>
        ${pageEggs.map(renderRow).join('')}
      </section>`;
    })
    .join('');
}
