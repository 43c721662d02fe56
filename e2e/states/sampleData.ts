import { EGG_COLORS } from '../../lib/hunt';
import {
  MAX_ANSWER_NOTE_LENGTH,
  MAX_CLUE_LENGTH,
  MAX_COMPLETION_MESSAGE_LENGTH,
  MAX_HINT_LENGTH,
  MAX_HUNT_NAME_LENGTH,
  MAX_HUNTER_NAME_LENGTH,
} from '../../lib/limits';
import { buildHunt, buildRiddleEggs } from '../../test/support/builders';
import { SAMPLE_PHOTO_FILE_NAME } from '../support/storage';

const PROSE =
  'Hop past the place where the muddy boots dry, then wave to the window and wink at the sky. ';
const UNBROKEN_WORD = 'Supercalifragilisticexpialidocious';

/** Repeats `text` to exactly `length` characters. */
const repeatText = (text, length) => ''.padEnd(length, text);

export const LONG_NAME = repeatText(
  'Grandma Wilhelmina’s Easter morning hunt',
  MAX_HUNT_NAME_LENGTH,
);
export const LONG_WORD_NAME = repeatText(UNBROKEN_WORD, MAX_HUNT_NAME_LENGTH);
export const EMOJI_NAME = '🐰🥚🌷 Egg party 🐣🍫👨‍👩‍👧‍👦';
export const RIGHT_TO_LEFT_NAME = 'البحث عن بيض العيد في الحديقة';
export const LONG_COMPLETION_MESSAGE = repeatText(PROSE, MAX_COMPLETION_MESSAGE_LENGTH);
export const COMPLETION_MESSAGE = 'Your baskets are behind the sofa!';

export const RIDDLE_EGG = { riddleId: 'classic-fridge' };
export const TEXT_EGG = {
  text: 'Where does Biscuit curl up after her long walk?',
  hint: 'It is soft, round and a little bit hairy.',
  answerNote: 'Dog bed',
  pin: '2468',
};
export const PHOTO_EGG = {
  photoUri: SAMPLE_PHOTO_FILE_NAME,
  hint: 'Look by the back door.',
  answerNote: 'Flower pot',
};
export const MISSING_PHOTO_EGG = { photoUri: 'missing.jpg' };

/** Keyed by the suffix of a state's name. */
export const EXTREME_EGGS = {
  'long-text': {
    text: repeatText(PROSE, MAX_CLUE_LENGTH),
    hint: repeatText(`Psst! ${PROSE}`, MAX_HINT_LENGTH),
    answerNote: repeatText(PROSE, MAX_ANSWER_NOTE_LENGTH),
    pin: '004200',
  },
  'long-word': {
    text: repeatText(UNBROKEN_WORD, 120),
    hint: repeatText(UNBROKEN_WORD, 60),
    answerNote: repeatText(UNBROKEN_WORD, MAX_ANSWER_NOTE_LENGTH),
  },
  emoji: { text: '🐶 + 💤 = ❓\n🥚🥚🥚 👨‍👩‍👧‍👦', hint: '🦴🧺', answerNote: '🐶🛏️' },
  'right-to-left': {
    text: 'أنا بارد من الداخل وأحفظ لك الحليب. أين البيضة رقم 3؟',
    hint: 'חפשו במטבח, ליד החלון.',
    answerNote: 'داخل الثلاجة',
  },
};

export const TWO_HUNTERS = [
  { name: 'Mia', color: 'pink' },
  { name: 'Leo', color: 'teal' },
];

const SIX_HUNTERS = [
  repeatText(UNBROKEN_WORD, MAX_HUNTER_NAME_LENGTH),
  'Maximilian Alexander',
  'Zoë 🐣',
  'ليلى',
  'Jo',
  'Anne-Marie',
].map((name, index) => ({ name, color: EGG_COLORS[index] }));

/** Six eggs of every kind, which use two of the three free custom clues. */
export function buildSampleHunt(options = {}) {
  const riddleEggs = buildRiddleEggs(4);
  const eggs = [...riddleEggs.slice(0, 2), TEXT_EGG, PHOTO_EGG, ...riddleEggs.slice(2)];
  return buildHunt({ name: 'Easter morning', eggs, ...options });
}

export function buildExtremeHunt(options = {}) {
  return buildHunt({
    name: LONG_NAME,
    eggs: [...Object.values(EXTREME_EGGS), MISSING_PHOTO_EGG, RIDDLE_EGG],
    hunters: SIX_HUNTERS,
    completionMessage: LONG_COMPLETION_MESSAGE,
    pictureHints: true,
    ...options,
  });
}

export function buildLargeHunt(options = {}) {
  return buildHunt({ name: 'Village green', eggs: buildRiddleEggs(60), ...options });
}
