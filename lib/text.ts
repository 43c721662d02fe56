/** White space, and the zero-width and directional marks that pasted text often carries. */
const INVISIBLE_CHARACTER = /[\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0F]/g;
const CONTROL_CHARACTER = /[\0-\x08\x0C\x0E-\x1F]/g;
const LINE_BREAK = /\r\n|[\r\v\u0085\u2028\u2029]/g;
const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** Trims `text` and converts every line break to `\n`. Invisible text becomes empty. */
export function normalizeMultilineText(text: string): string {
  const trimmed = text.replace(LINE_BREAK, '\n').replace(CONTROL_CHARACTER, '').trim();
  return removeInvisibleCharacters(trimmed) === '' ? '' : trimmed;
}

export function normalizeSingleLineText(text: string): string {
  return normalizeMultilineText(text).replace(/\s*[\n\t]\s*/g, ' ');
}

/** Removes spaces, and converts the digits of full-width and Arabic number pads to ASCII. */
export function normalizeDigits(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC')).replace(ARABIC_DIGIT, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}

/** Formats a count with a noun whose plural adds "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins items as "A, B and C". */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}

/** Joins the parts of a label, skipping those that do not apply. */
export function joinParts(parts: (string | false | null)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}
