import { LOCATIONS } from '../../lib/library';
import { searchLocations } from '../../lib/searchLocations';

const searchIds = (query, room = null) => searchLocations(query, room).map(({ id }) => id);

describe('searching locations', () => {
  it.each([
    ['any case', 'FRIDGE', 'fridge'],
    ['part of a name', 'frid', 'fridge'],
    ['an accent', 'sofá', 'sofa'],
    ['a combining accent', 'sofa\u0301', 'sofa'],
    ['a Turkish capital I', 'FRİDGE', 'fridge'],
    ['a missing space', 'toybox', 'toy-box'],
    ['an extra space', ' book shelf ', 'bookshelf'],
    ['a hyphen', 'toy-box', 'toy-box'],
    ['a non-breaking space', 'toy\u00A0box', 'toy-box'],
    ['a zero-width space', 'so\u200Bfa', 'sofa'],
    ['pasted direction marks', '\u202Asofa\u202C', 'sofa'],
    ['a pasted line break', 'sofa\r\n', 'sofa'],
    ['full-width letters', 'ｓｏｆａ', 'sofa'],
    ['the full stop that a double space types', 'sofa. ', 'sofa'],
    ['the synonym couch', 'couch', 'sofa'],
    ['the synonym closet', 'closet', 'wardrobe'],
    ['a plural in -s', 'umbrellas', 'umbrella'],
    ['a plural in -es', 'toothbrushes', 'toothbrush'],
  ])('accepts %s', (_description, query, expectedId) => {
    expect(searchIds(query)).toContain(expectedId);
  });

  it('finds each location by its name and by each search term', () => {
    const missedQueries = LOCATIONS.flatMap(({ id, name, searchTerms }) =>
      [name, ...searchTerms].filter((query) => !searchIds(query).includes(id)),
    );
    expect(missedQueries).toEqual([]);
  });

  it.each(['', '   ', '\u200B'])('returns everything for the blank query %j', (query) => {
    expect(searchLocations(query, null)).toEqual(LOCATIONS);
  });

  it.each(['spaceship', '🚀', 'ثلاجة', '(*[\\'])('returns nothing for %s', (query) => {
    expect(searchIds(query)).toEqual([]);
  });

  it('finds the locations of a room by its name', () => {
    expect(searchIds('living room')).toEqual(searchIds('', 'livingRoom'));
  });

  it('filters by room', () => {
    expect(searchLocations('', 'hall')).toEqual(LOCATIONS.filter(({ room }) => room === 'hall'));
  });

  it('applies the query and the room together', () => {
    expect([searchIds('fridge', 'kitchen'), searchIds('fridge', 'hall')]).toEqual([['fridge'], []]);
  });
});
