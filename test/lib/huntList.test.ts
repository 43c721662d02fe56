import { formatDay, formatHuntSummary, sortHunts, suggestHuntName } from '../../lib/huntList';
import { buildHunt, buildRiddleEggs, NOW } from '../support/builders';

const eggs = buildRiddleEggs(3);

describe('the order of hunts', () => {
  const hunts = Object.freeze([
    { ...buildHunt({ name: 'Older' }), updatedAt: '2027-03-01T10:00:00.000Z' },
    { ...buildHunt({ name: 'Newer', eggs, foundCount: 3 }), updatedAt: '2027-03-02T10:00:00.000Z' },
    {
      ...buildHunt({ name: 'Active', eggs, foundCount: 1 }),
      updatedAt: '2026-04-05T10:00:00.000Z',
    },
  ]);

  it('is in progress first, then the most recently changed', () => {
    expect(sortHunts(hunts).map(({ name }) => name)).toEqual(['Active', 'Newer', 'Older']);
  });
});

describe('the suggested name', () => {
  it.each([
    [[], 'Easter egg hunt'],
    [['Easter egg hunt'], 'Easter egg hunt 2'],
    [['Easter egg hunt 2', 'Easter egg hunt'], 'Easter egg hunt 3'],
  ])('is unused among %j', (names, expectedName) => {
    expect(suggestHuntName(names.map((name) => buildHunt({ name })))).toBe(expectedName);
  });
});

describe('a day, in local time', () => {
  it.each([
    ['2027-03-28T00:01', '2027-03-28T23:59', 'today'],
    ['2027-03-27T23:59', '2027-03-28T00:01', 'yesterday'],
    ['2026-12-31T12:00', '2027-01-01T12:00', 'yesterday'],
    ['2027-03-26T23:59', '2027-03-28T00:01', '26 March'],
    ['2026-04-05T12:00', '2027-03-28T12:00', '5 Apr 2026'],
  ])('shows %s, seen on %s, as "%s"', (localTime, localNow, expectedText) => {
    expect(formatDay(new Date(localTime).toISOString(), new Date(localNow))).toBe(expectedText);
  });
});

describe('the summary of a hunt', () => {
  it.each([
    ['No eggs yet', {}],
    ['1 egg · edited today', { eggs: buildRiddleEggs(1) }],
    ['2 of 3 eggs found', { eggs, foundCount: 2 }],
    ['3 eggs · played today', { eggs, foundCount: 3 }],
  ])('reads "%s"', (expectedText, options) => {
    expect(formatHuntSummary(buildHunt(options), new Date(NOW))).toBe(expectedText);
  });

  it('dates a finished hunt by its last egg, not by a later edit', () => {
    const nextDay = new Date(Date.parse(NOW) + 86_400_000);
    const hunt = { ...buildHunt({ eggs, foundCount: 3 }), updatedAt: nextDay.toISOString() };
    expect(formatHuntSummary(hunt, nextDay)).toBe('3 eggs · played yesterday');
  });
});
