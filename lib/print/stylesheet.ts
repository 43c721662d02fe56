import {
  ANSWER_HUNTER_WIDTH,
  ANSWER_LABEL_FONT_SIZE,
  ANSWER_NOTE_FONT_SIZE,
  ANSWER_ROW_MIN_HEIGHT,
  ANSWER_ROW_PADDING,
  CARD_HEIGHT,
  CARDS_PER_ROW,
  CONTENT_WIDTH,
  LINE_HEIGHT,
  PAGE_PADDING,
} from './layout';

const CUT_LINE = '1px dashed #8C857A';

// Boxes have minimum heights only, so text that exceeds its estimate grows a box and is not clipped.
export const STYLESHEET = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; }
html {
  color: #2E2A3A;
  font-family: ui-rounded, 'SF Pro Rounded', 'Nunito', 'Varela Round', system-ui, sans-serif;
  line-height: ${LINE_HEIGHT};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
svg { display: block; }
.definitions { position: absolute; }
.badge { fill: #2E2A3A; font-weight: 700; }
.page { width: ${CONTENT_WIDTH}px; margin: 0 auto; padding-top: ${PAGE_PADDING}px; }
.page + .page { page-break-before: always; }
.card-row, .answer-row { display: flex; page-break-inside: avoid; }

.card-page-header {
  display: flex; justify-content: space-between; align-items: center; gap: 16px;
  height: 26px; padding: 0 8px 6px; color: #5C574F; font-size: 10px; white-space: nowrap;
}
.card-page-header .hunt-name { overflow: hidden; text-overflow: ellipsis; font-weight: 700; }
.cutout {
  display: flex; width: ${100 / CARDS_PER_ROW}%; min-height: ${CARD_HEIGHT}px; padding: 7px;
  border-right: ${CUT_LINE}; border-bottom: ${CUT_LINE};
}
.cutout:first-child { border-left: ${CUT_LINE}; }
.card-page-header + .card-row .cutout { border-top: ${CUT_LINE}; }
.card {
  position: relative; display: flex; width: 100%; padding: 80px 10px 50px;
  border-radius: 22px; overflow: hidden;
}
.card .badge { position: absolute; top: 13px; left: 20px; width: 44px; height: 56px; }
.card .rabbit { position: absolute; top: 7px; left: 50%; width: 84px; height: 82px; margin-left: -42px; }
.meadow { position: absolute; bottom: -1px; left: 0; width: 100%; }
.turn {
  position: absolute; top: 6px; right: 12px; width: 104px; height: 70px;
  display: flex; flex-direction: column; justify-content: center; text-align: center;
}
.turn-label { font-size: 9px; font-weight: 600; letter-spacing: 0.08em; text-transform: uppercase; }
.turn-name { font-weight: 700; }
.panel {
  display: flex; flex-direction: column; width: 100%; padding: 12px 12px 13px;
  border-radius: 20px; background: #fff;
}
.clue-area { display: flex; flex: 1; align-items: center; justify-content: center; text-align: center; }
.clue { min-width: 0; font-weight: 500; white-space: pre-line; }
.photo { max-width: 100%; border-radius: 12px; }
.missing-photo { color: #5C574F; font-size: 14px; }
.hint {
  display: flex; align-items: center; gap: 8px; margin-top: 8px; padding: 7px 10px;
  border-radius: 12px; background: #FFF6DD;
}
.bulb { flex: none; width: 14px; height: 20px; }
.hint-text { flex: 1; min-width: 0; }

.overline { font-size: 10px; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
.answer-header {
  position: relative; min-height: 112px; padding: 16px 160px 12px 24px;
  border-radius: 22px; background: #D7F1EC;
}
.answer-header .overline { color: #1B5F5A; }
.answer-header h1 { font-size: 28px; }
.answer-header .hunt-name { font-size: 15px; text-align: left; }
.answer-header .rabbit { position: absolute; right: 32px; bottom: -12px; width: 112px; height: 109px; }
.answer-headings { display: flex; padding: 22px 8px 6px; color: #5C574F; }
.answer-row {
  align-items: center; min-height: ${ANSWER_ROW_MIN_HEIGHT}px; padding: ${ANSWER_ROW_PADDING}px 8px;
  font-size: ${ANSWER_NOTE_FONT_SIZE}px; text-align: left;
}
.answer-headings, .answer-row { gap: 10px; border-bottom: 1px solid #E5E0D5; }
.number { width: 32px; }
.number .badge { width: 27px; height: 35px; }
.location { flex: 1; min-width: 0; }
.label { font-size: ${ANSWER_LABEL_FONT_SIZE}px; font-weight: 600; }
.note { color: #5C574F; }
.hunter { width: ${ANSWER_HUNTER_WIDTH}px; }
.pin { width: 68px; }
.pin-digits { font: 700 15px ui-monospace, monospace; letter-spacing: 0.08em; }
.placed { width: 54px; text-align: center; white-space: nowrap; }
.checkbox { width: 20px; height: 20px; margin: 0 auto; border: 1.5px solid #8C857A; border-radius: 6px; }
`;
