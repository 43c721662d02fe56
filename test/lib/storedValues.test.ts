import { parseHunt, parseSettings, serializeValue } from '../../lib/storedValues';
import { buildHunt, buildSettings } from '../support/builders';

const CORRUPT = { value: null, failure: 'corrupt' };
const hunt = buildHunt({ name: '🐣 عيد "1"', eggs: [{ text: 'Look\nup', pin: '0042' }] });
const settings = buildSettings({ passcode: '0042' });

const serializeWith = (value, changes) =>
  JSON.stringify({ ...JSON.parse(serializeValue(value)), ...changes });

describe.each([
  ['hunt', hunt, parseHunt],
  ['settings', settings, parseSettings],
])('a stored %s value', (_description, value, parseValue) => {
  it('reads back unchanged', () => {
    expect(parseValue(serializeValue(value))).toEqual({ value, failure: null });
  });

  it('has schemaVersion 1', () => {
    expect(JSON.parse(serializeValue(value)).schemaVersion).toBe(1);
  });

  it.each(['', 'null', '[]', '42', '{"schemaVersion":1}', '{"schemaVersion":1,'])(
    'is corrupt when its text is %j',
    (json) => {
      expect(parseValue(json)).toEqual(CORRUPT);
    },
  );

  it.each([undefined, 0, '1'])('is corrupt with schemaVersion %j', (schemaVersion) => {
    expect(parseValue(serializeWith(value, { schemaVersion }))).toEqual(CORRUPT);
  });

  it.each([
    ['the same fields', serializeWith(value, { schemaVersion: 2 })],
    ['other fields', '{"schemaVersion":2,"unknownField":true}'],
  ])('is reported as newer with a later schemaVersion and %s', (_fieldDescription, json) => {
    expect(parseValue(json)).toEqual({ value: null, failure: 'newerVersion' });
  });
});

describe('field validation', () => {
  it.each([
    { pin: 42 },
    { pin: '42' },
    { position: 0 },
    { clueType: 'video' },
    { foundAt: 'yesterday' },
  ])('refuses an egg with %j', (changes) => {
    const eggs = [{ ...hunt.eggs[0], ...changes }];
    expect(parseHunt(serializeWith(hunt, { eggs }))).toEqual(CORRUPT);
  });

  it.each([undefined, '', '123', 1234])('does not read the passcode %j as none', (passcode) => {
    expect(parseSettings(serializeWith(settings, { passcode }))).toEqual(CORRUPT);
  });
});
