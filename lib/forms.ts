import { z } from 'zod/v3';

import type { ClueDraft, Egg } from './hunt';
import {
  MAX_ANSWER_NOTE_LENGTH,
  MAX_CLUE_LENGTH,
  MAX_COMPLETION_MESSAGE_LENGTH,
  MAX_HINT_LENGTH,
  MAX_HUNT_NAME_LENGTH,
  MAX_HUNTER_NAME_LENGTH,
  PASSCODE_PATTERN,
  PIN_PATTERN,
} from './limits';
import {
  countCodePoints,
  formatCount,
  normalizeDigits,
  normalizeMultilineText,
  normalizeSingleLineText,
  truncateCodePoints,
} from './text';

/** One rule drives both the counter and the validation of a field. */
export interface TextRule {
  maxLength: number;
  normalize: (text: string) => string;
}

export const TEXT_RULES = {
  huntName: { maxLength: MAX_HUNT_NAME_LENGTH, normalize: normalizeSingleLineText },
  clue: { maxLength: MAX_CLUE_LENGTH, normalize: normalizeMultilineText },
  hint: { maxLength: MAX_HINT_LENGTH, normalize: normalizeMultilineText },
  answerNote: { maxLength: MAX_ANSWER_NOTE_LENGTH, normalize: normalizeSingleLineText },
  hunterName: { maxLength: MAX_HUNTER_NAME_LENGTH, normalize: normalizeSingleLineText },
  completionMessage: {
    maxLength: MAX_COMPLETION_MESSAGE_LENGTH,
    normalize: normalizeMultilineText,
  },
} satisfies Record<string, TextRule>;

export function measureText(text: string, rule: TextRule): number {
  return countCodePoints(rule.normalize(text));
}

function createTextSchema(rule: TextRule) {
  const countExcess = (text: string) => measureText(text, rule) - rule.maxLength;
  return z
    .string()
    .transform(rule.normalize)
    .refine(
      (text) => countExcess(text) <= 0,
      (text) => ({ message: `Too long by ${formatCount(countExcess(text), 'character')}.` }),
    );
}

function createRequiredTextSchema(rule: TextRule, blankMessage: string) {
  return createTextSchema(rule).refine((text) => text !== '', blankMessage);
}

function createOptionalTextSchema(rule: TextRule) {
  return createTextSchema(rule).transform((text) => text || null);
}

export const huntNameFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_RULES.huntName, 'Give your hunt a name.'),
});

export const hunterFormSchema = z.object({
  name: createRequiredTextSchema(TEXT_RULES.hunterName, 'Type this hunter’s name.'),
});

export const completionMessageFormSchema = z.object({
  completionMessage: createOptionalTextSchema(TEXT_RULES.completionMessage),
});

export const textClueFormSchema = z.object({
  text: createRequiredTextSchema(TEXT_RULES.clue, 'Write a clue for the hunters.'),
  hint: createOptionalTextSchema(TEXT_RULES.hint),
  answerNote: createOptionalTextSchema(TEXT_RULES.answerNote),
  pin: z
    .string()
    .transform(normalizeDigits)
    .refine((pin) => pin === '' || PIN_PATTERN.test(pin), 'Use 4 to 6 digits.')
    .transform((pin) => pin || null),
});

export const photoClueFormSchema = textClueFormSchema.extend({
  text: z.string().transform(() => null),
});

export const passcodeFormSchema = z
  .object({ passcode: z.string().regex(PASSCODE_PATTERN), confirmation: z.string() })
  .refine(({ passcode, confirmation }) => passcode === confirmation, {
    path: ['confirmation'],
    message: 'Those didn’t match. Start again.',
  });

export const EMPTY_CLUE_DRAFT: ClueDraft = { text: '', hint: '', answerNote: '', pin: '' };

export function toClueDraft({ text, hint, answerNote, pin }: Egg): ClueDraft {
  return { text: text ?? '', hint: hint ?? '', answerNote: answerNote ?? '', pin: pin ?? '' };
}

/** Bounds an unvalidated paste, which could otherwise make the stored hunt unreadable. */
const MAX_DRAFT_FIELD_LENGTH = 5000;

/** Returns null for a draft with no input. */
export function toStoredDraft(draft: ClueDraft): ClueDraft | null {
  if (Object.values(draft).every((value) => value === '')) return null;
  const truncate = (value: string) => truncateCodePoints(value, MAX_DRAFT_FIELD_LENGTH);
  return {
    text: truncate(draft.text),
    hint: truncate(draft.hint),
    answerNote: truncate(draft.answerNote),
    pin: truncate(draft.pin),
  };
}
