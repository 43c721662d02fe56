/** Safe in element content and in quoted attribute values. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A paragraph of user text, in the direction of its own script. Empty when `text` is absent. */
export function renderUserText(className: string, text: string | null): string {
  return text ? `<p class="${className}" dir="auto">${escapeHtml(text)}</p>` : '';
}
