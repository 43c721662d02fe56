import {
  completionMessageFormSchema,
  EMPTY_CLUE_DRAFT,
  hunterFormSchema,
  huntNameFormSchema,
  measureText,
  passcodeFormSchema,
  photoClueFormSchema,
  TEXT_RULES,
  textClueFormSchema,
  toClueDraft,
  toStoredDraft,
} from '../../lib/forms';
import { buildHunt } from '../support/builders';

const BLANK_TEXTS = [
  ['nothing', ''],
  ['white space', ' \t\r\n'],
  ['non-breaking spaces', '\u00A0\u202F\u3000'],
  ['zero-width spaces', '\u200B \u2060\uFEFF'],
  ['direction marks', '\u200F\u200E'],
  ['direction embeddings and isolates', '\u202B\u202C\u2067\u2069'],
  ['the variation selector left by a deleted emoji', '\uFE0F'],
  ['a soft hyphen', '\u00AD'],
];

/** Returns a function that validates one field, with the other clue fields valid. */
function createFieldParser(schema, field) {
  return (input) => {
    const { data, error } = schema.safeParse({ ...EMPTY_CLUE_DRAFT, text: 'Clue', [field]: input });
    return error ? { errors: error.flatten().fieldErrors[field] } : { value: data[field] };
  };
}

describe.each([
  ['huntName', huntNameFormSchema, 'name', { maxLength: 40, isRequired: true }],
  ['hunterName', hunterFormSchema, 'name', { maxLength: 20, isRequired: true }],
  ['clue', textClueFormSchema, 'text', { maxLength: 300, isRequired: true, isMultiline: true }],
  ['hint', textClueFormSchema, 'hint', { maxLength: 300, isMultiline: true }],
  ['answerNote', textClueFormSchema, 'answerNote', { maxLength: 100 }],
  [
    'completionMessage',
    completionMessageFormSchema,
    'completionMessage',
    { maxLength: 140, isMultiline: true },
  ],
])('the %s field', (ruleName, schema, field, { maxLength, isRequired, isMultiline }) => {
  const parseField = createFieldParser(schema, field);
  const longestText = '🐣'.repeat(maxLength);

  it(`accepts ${maxLength} emoji between spaces`, () => {
    expect(parseField(` ${longestText}\u00A0\n`)).toEqual({ value: longestText });
  });

  it('refuses a longer paste without cutting it', () => {
    expect(parseField(`${longestText}a`)).toEqual({ errors: ['Too long by 1 character.'] });
  });

  it('has a counter that measures the saved text', () => {
    expect(measureText(' 🐣\r\nب ', TEXT_RULES[ruleName])).toBe(3);
  });

  it(isMultiline ? 'keeps line breaks' : 'turns line breaks into spaces', () => {
    expect(parseField('Look\r\nup')).toEqual({ value: isMultiline ? 'Look\nup' : 'Look up' });
  });

  it(isRequired ? 'refuses blank text' : 'stores blank text as null', () => {
    const expected = isRequired ? { errors: [expect.any(String)] } : { value: null };
    expect(parseField(' \u200B\n')).toEqual(expected);
  });
});

describe('blank text', () => {
  it.each(BLANK_TEXTS)('includes %s', (_description, name) => {
    expect(huntNameFormSchema.safeParse({ name }).success).toBe(false);
  });
});

describe('the egg PIN field', () => {
  const parsePin = createFieldParser(textClueFormSchema, 'pin');

  it.each([
    ['nothing', '', null],
    ['only spaces', '  ', null],
    ['leading zeros', '0042', '0042'],
    ['six digits', '123456', '123456'],
    ['spaces and a line break', ' 24\u00A068\r\n', '2468'],
    ['full-width digits', '２４６８', '2468'],
    ['Arabic digits', '٠١٨٩', '0189'],
    ['Persian digits', '۰۱۸۹', '0189'],
    ['a pasted zero-width space', '2468\u200B', '2468'],
    ['the direction marks around a copied number', '\u202D2468\u202C', '2468'],
  ])('accepts %s', (_description, input, expectedPin) => {
    expect(parsePin(input)).toEqual({ value: expectedPin });
  });

  it.each(['123', '1234567', '12a4', '-1234', '12.34', '1e10', '🐣🐣'])('refuses %s', (input) => {
    expect(parsePin(input)).toEqual({ errors: ['Use 4 to 6 digits.'] });
  });
});

describe('the photo clue form', () => {
  it('needs no text', () => {
    expect(photoClueFormSchema.parse({ ...EMPTY_CLUE_DRAFT, hint: 'Look up' })).toEqual({
      text: null,
      hint: 'Look up',
      answerNote: null,
      pin: null,
    });
  });
});

describe('the passcode form', () => {
  function getInvalidFields(passcode, confirmation = passcode) {
    const { error } = passcodeFormSchema.safeParse({ passcode, confirmation });
    return Object.keys(error?.flatten().fieldErrors ?? {});
  }

  it('accepts four digits entered twice', () => {
    expect(getInvalidFields('0042')).toEqual([]);
  });

  it('refuses a mismatch', () => {
    expect(getInvalidFields('0042', '0043')).toEqual(['confirmation']);
  });

  it.each(['', '123', '12345', '12a4', '1234\n'])('refuses %j', (passcode) => {
    expect(getInvalidFields(passcode)).toEqual(['passcode']);
  });
});

describe('a clue draft', () => {
  it('gives back the fields of its egg when saved unchanged', () => {
    const fields = { text: 'Look\nup', hint: null, answerNote: 'Oak', pin: '0042' };
    const [egg] = buildHunt({ eggs: [fields] }).eggs;
    expect(textClueFormSchema.parse(toClueDraft(egg))).toEqual(fields);
  });

  it('is not stored without input', () => {
    expect(toStoredDraft(EMPTY_CLUE_DRAFT)).toBeNull();
  });

  it('is stored as typed, even when invalid', () => {
    const draft = { text: ` ${'a'.repeat(400)}`, hint: '', answerNote: '', pin: '12' };
    expect(toStoredDraft(draft)).toEqual(draft);
  });
});
