import { findLocation, LOCATIONS } from '../../lib/library';
import { toLocationRows } from '../../lib/locationRows';

describe('the location grid', () => {
  it('starts each room on a new row, with one heading', () => {
    const locations = ['fridge', 'apron', 'broom', 'bed'].map(findLocation);
    expect(toLocationRows(locations, 2)).toMatchObject([
      { headingRoom: 'kitchen', locations: [{ id: 'fridge' }, { id: 'apron' }] },
      { headingRoom: null, locations: [{ id: 'broom' }] },
      { headingRoom: 'bedroom', locations: [{ id: 'bed' }] },
    ]);
  });

  it.each([1, 3, 5])('shows every location once in %i columns', (columnCount) => {
    const rows = toLocationRows(LOCATIONS, columnCount);
    expect(rows.flatMap(({ locations }) => locations)).toEqual(LOCATIONS);
  });

  it('gives each row a unique key', () => {
    const rows = toLocationRows(LOCATIONS, 3);
    expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
  });

  it('has no rows without locations', () => {
    expect(toLocationRows([], 3)).toEqual([]);
  });
});
