import locations from '../../assets/data/locations.json';
import riddles from '../../assets/data/riddles.json';

const ROOMS = ['kitchen', 'livingRoom', 'bedroom', 'bathroom', 'hall', 'outdoors'];
const AGE_RANGES = ['3-4', '5-6', '7-9', '10+'];
const CLASSIC_LOCATION_IDS = [
  'fridge',
  'shoes',
  'bed',
  'kitchen-table',
  'sofa',
  'bookshelf',
  'toy-box',
  'coat-pocket',
];

const MAX_NAME_LENGTH = 15;
const MAX_INSTRUCTION_LENGTH = 48;
const MAX_LINE_LENGTH = 28;
const MAX_HINT_LENGTH = 60;

// Parts of compound names and direct synonyms, forbidden in addition to the words of `name`.
const GIVEAWAY_WORDS_BY_LOCATION_ID = {
  fridge: ['refrigerator'],
  lunchbox: ['lunch', 'box'],
  'egg-carton': ['box'],
  apron: ['pinny', 'pinafore'],
  broom: ['brush'],
  sofa: ['couch', 'settee'],
  bookshelf: ['book', 'shelf', 'shelves'],
  'remote-control': ['clicker', 'zapper'],
  curtains: ['drape'],
  rug: ['carpet', 'mat'],
  'photo-frame': ['picture'],
  'toy-box': ['chest'],
  wardrobe: ['closet', 'cupboard'],
  'sock-drawer': ['dresser'],
  'piggy-bank': ['pig'],
  toothbrush: ['tooth', 'teeth', 'brush'],
  hairbrush: ['hair', 'brush'],
  'laundry-basket': ['hamper'],
  'tissue-box': ['kleenex', 'hanky', 'hankies'],
  shoes: ['sneaker', 'trainer'],
  'coat-pocket': ['jacket', 'raincoat'],
  umbrella: ['brolly', 'parasol'],
  backpack: ['back', 'pack', 'rucksack'],
  hat: ['cap', 'bonnet'],
  'flower-pot': ['planter'],
  'watering-can': ['water'],
  doormat: ['door', 'mat'],
  bicycle: ['bike', 'cycle'],
  ball: ['football', 'basketball'],
  bucket: ['pail'],
  clothesline: ['clothes', 'line'],
  rock: ['stone', 'boulder'],
};

const UNSAFE_PLACES = [
  'dryer',
  'washing machine',
  'washer',
  'freezer',
  'oven',
  'stove',
  'microwave',
  'dishwasher',
  'sink',
  'cutlery',
  'silverware',
  'toilet',
  'medicine',
  'fireplace',
  'pet',
  'kennel',
  'litter',
  'shed',
  'garage',
  'barbecue',
  'grill',
  'car',
  'street',
  'road',
  'driveway',
  'water',
  'bathtub',
  'pond',
  'pool',
];
const UNSAFE_PLACE_PATTERN = new RegExp(`\\b(${UNSAFE_PLACES.join('|')})s?\\b`, 'i');
const CLIMBING_PATTERN = /\b(climb|clamber|ladder|stool|tiptoe|top shelf|reach up)/i;
const SINGLE_SENTENCE_PATTERN = /^[A-Z][^.?!]*[.?!]”?$/;

const classicRiddles = riddles.filter((riddle) => riddle.free);
const premiumRiddles = riddles.filter((riddle) => !riddle.free);
const locationsById = new Map(locations.map((location) => [location.id, location]));
const riddlesById = new Map(riddles.map((riddle) => [riddle.id, riddle]));
const instructions = locations.map((location) => location.placementInstruction);
const hints = riddles.map((riddle) => riddle.hint);
const texts = riddles.map((riddle) => riddle.text);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

// Matches word prefixes, so "sock" also rejects "socks" and "bed" rejects "bedtime".
function findGiveawayWords(locationId, text) {
  const nameWords = locationsById.get(locationId).name.toLowerCase().split(' ');
  const forbiddenWords = [
    ...nameWords.map((word) => word.replace(/s$/, '')),
    ...(GIVEAWAY_WORDS_BY_LOCATION_ID[locationId] ?? []),
  ];
  return forbiddenWords.filter((word) => new RegExp(`\\b${word}`, 'i').test(text));
}

describe('locations', () => {
  it('has 48 premium locations', () => {
    expect(locations.map((location) => location.premium)).toEqual(Array(48).fill(true));
  });

  it('groups the locations into six rooms in display order', () => {
    const rooms = locations.map((location) => location.room);
    expect(rooms.filter((room, index) => room !== rooms[index - 1])).toEqual(ROOMS);
  });

  it('has at least 12 outdoor locations', () => {
    const outdoorLocations = locations.filter((location) => location.room === 'outdoors');
    expect(outdoorLocations.length).toBeGreaterThanOrEqual(12);
  });

  it.each(['id', 'name', 'placementInstruction'])('gives each location a unique %s', (field) => {
    expect(findDuplicates(locations.map((location) => location[field]))).toEqual([]);
  });

  it(`limits names to ${MAX_NAME_LENGTH} characters`, () => {
    expect(locations.filter(({ name }) => name.length > MAX_NAME_LENGTH)).toEqual([]);
  });

  it(`limits placement instructions to ${MAX_INSTRUCTION_LENGTH} characters`, () => {
    expect(instructions.filter((text) => text.length > MAX_INSTRUCTION_LENGTH)).toEqual([]);
  });

  it('writes each placement instruction as one sentence', () => {
    expect(instructions.filter((text) => !SINGLE_SENTENCE_PATTERN.test(text))).toEqual([]);
  });

  it('gives each location at least one search term', () => {
    expect(locations.filter((location) => location.searchTerms.length === 0)).toEqual([]);
  });

  it('stores search terms in lower case', () => {
    const searchTerms = locations.flatMap((location) => location.searchTerms);
    expect(searchTerms.filter((term) => term !== term.toLowerCase())).toEqual([]);
  });

  it.each([
    ['sofa', 'couch'],
    ['wardrobe', 'closet'],
    ['laundry-basket', 'hamper'],
    ['clothesline', 'washing line'],
  ])('lists %s under the regional synonym "%s"', (locationId, synonym) => {
    expect(locationsById.get(locationId).searchTerms).toContain(synonym);
  });
});

describe('riddles', () => {
  it('has 200 riddles', () => {
    expect(riddles).toHaveLength(200);
  });

  it('lists the 8 Classic riddles first', () => {
    expect(riddles.slice(0, 8)).toMatchObject(
      CLASSIC_LOCATION_IDS.map((locationId) => ({ id: `classic-${locationId}`, locationId })),
    );
  });

  it('marks only the Classic riddles as free', () => {
    expect(classicRiddles.map((riddle) => riddle.locationId)).toEqual(CLASSIC_LOCATION_IDS);
  });

  it('gives Classic riddles no age range', () => {
    expect(classicRiddles.filter((riddle) => riddle.ageRange !== null)).toEqual([]);
  });

  it.each(['id', 'text', 'hint'])('gives each riddle a unique %s', (field) => {
    expect(findDuplicates(riddles.map((riddle) => riddle[field]))).toEqual([]);
  });

  it('has 2 or 4 lines in each riddle', () => {
    expect(texts.filter((text) => ![2, 4].includes(text.split('\n').length))).toEqual([]);
  });

  it(`limits lines to between 1 and ${MAX_LINE_LENGTH} characters`, () => {
    const lines = texts.flatMap((text) => text.split('\n'));
    expect(lines.filter((line) => line === '' || line.length > MAX_LINE_LENGTH)).toEqual([]);
  });

  it(`limits hints to ${MAX_HINT_LENGTH} characters`, () => {
    expect(hints.filter((hint) => hint.length > MAX_HINT_LENGTH)).toEqual([]);
  });

  it('writes each hint as one sentence', () => {
    expect(hints.filter((hint) => !SINGLE_SENTENCE_PATTERN.test(hint))).toEqual([]);
  });

  it('uses typographic apostrophes and quotation marks', () => {
    expect([...texts, ...hints, ...instructions].filter((text) => /['"]/.test(text))).toEqual([]);
  });

  it.each(['text', 'hint'])('omits the location name and its synonyms from each %s', (field) => {
    const violations = riddles.flatMap((riddle) =>
      findGiveawayWords(riddle.locationId, riddle[field]).map((word) => `${riddle.id}: ${word}`),
    );
    expect(violations).toEqual([]);
  });
});

describe('references', () => {
  it('links each riddle to an existing location', () => {
    expect(riddles.filter((riddle) => !locationsById.has(riddle.locationId))).toEqual([]);
  });

  it('links each location to its own four riddles, youngest first', () => {
    for (const location of locations) {
      expect(location.riddleIds.map((id) => riddlesById.get(id))).toMatchObject(
        AGE_RANGES.map((ageRange, index) => ({
          id: `${location.id}-${index + 1}`,
          locationId: location.id,
          ageRange,
        })),
      );
    }
  });

  it('references each premium riddle exactly once', () => {
    const referencedIds = locations.flatMap((location) => location.riddleIds);
    expect(referencedIds.sort()).toEqual(premiumRiddles.map((riddle) => riddle.id).sort());
  });
});

describe('safety', () => {
  it('excludes unsafe places from names, search terms and placement instructions', () => {
    const locationTexts = locations.flatMap((location) => [
      location.name,
      location.placementInstruction,
      ...location.searchTerms,
    ]);
    expect(locationTexts.filter((text) => UNSAFE_PLACE_PATTERN.test(text))).toEqual([]);
  });

  it('excludes unsafe places from hints', () => {
    expect(hints.filter((hint) => UNSAFE_PLACE_PATTERN.test(hint))).toEqual([]);
  });

  it('excludes climbing from riddles, hints and placement instructions', () => {
    const allTexts = [...texts, ...hints, ...instructions];
    expect(allTexts.filter((text) => CLIMBING_PATTERN.test(text))).toEqual([]);
  });
});
