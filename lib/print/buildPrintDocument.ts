import { renderAnswerPages } from './answerPages';
import { renderCardPages } from './cardPages';
import { escapeHtml } from './html';
import { SVG_DEFINITIONS } from './illustrations';
import type { PrintableHunt } from './PrintableHunt';
import { STYLESHEET } from './stylesheet';

/**
 * Returns the HTML of the clue cards, followed by the answer sheet on its own pages. The document
 * is self-contained when each `photoUri` is a data URI.
 */
export function buildPrintDocument(hunt: PrintableHunt): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(hunt.name)}</title>
<style>${STYLESHEET}</style>
</head>
<body>${SVG_DEFINITIONS}${renderCardPages(hunt)}${renderAnswerPages(hunt)}</body>
</html>`;
}
