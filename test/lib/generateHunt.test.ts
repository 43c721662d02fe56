import * as fc from 'fast-check';

import {
  EMPTY_PLAN,
  generateHunt,
  getLocationPool,
  getSwapCandidates,
  removeLocation,
  resizePlan,
  swapLocation,
} from '../../lib/generateHunt';
import { HuntRuleError } from '../../lib/huntRules';
import { AGE_RANGES, CLASSIC_RIDDLES, findLocation, ROOMS } from '../../lib/library';
import { buildEditContext, buildHunt, getRiddle } from '../support/builders';
import { getWrappedItem } from '../support/huntEditArbitrary';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';
import { randomArbitrary } from '../support/randomArbitrary';

const INDOOR_ROOMS = ROOMS.filter((room) => room !== 'outdoors');
const indoorPool = getLocationPool(INDOOR_ROOMS, true);
const classicPool = getLocationPool(INDOOR_ROOMS, false);
const getZero = () => 0;

const createPlan = (pool, eggCount) => resizePlan(EMPTY_PLAN, pool, eggCount, getZero);
const getRooms = ({ locations }) => locations.map(({ room }) => room);
const getIds = (locations) => locations.map(({ id }) => id);
const countSameRoomNeighbors = (plan) =>
  getRooms(plan).filter((room, index, rooms) => room === rooms[index - 1]).length;

const PLAN_EDITS = {
  swap: (plan, index, pool, random) =>
    swapLocation(plan, getWrappedItem(plan.locations, index), pool, random),
  remove: (plan, index) => removeLocation(plan, getWrappedItem(plan.locations, index)),
  resize: (plan, index, pool, random) => resizePlan(plan, pool, index + 1, random),
};

/** Checks the first plan for random rooms and a random count, and the plan after each edit. */
function checkPlans(assertInvariant, maxEditCount = 15) {
  const inputArbitrary = fc.record({
    rooms: fc.subarray([...ROOMS], { minLength: 1 }),
    isPremium: fc.boolean(),
    eggCount: fc.integer({ min: 1, max: 50 }),
    edits: fc.array(fc.tuple(fc.constantFrom(...Object.keys(PLAN_EDITS)), fc.nat(30)), {
      maxLength: maxEditCount,
    }),
  });
  const property = fc.property(inputArbitrary, randomArbitrary, (input, random) => {
    const pool = getLocationPool(input.rooms, input.isPremium);
    let plan = resizePlan(EMPTY_PLAN, pool, input.eggCount, random);
    assertInvariant(plan, pool, input.eggCount);
    for (const [type, index] of input.edits) {
      plan = PLAN_EDITS[plan.locations.length > 0 ? type : 'resize'](plan, index, pool, random);
      assertInvariant(plan, pool);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('the location pool', () => {
  it('is the 8 Classic locations for a free user, whatever the rooms', () => {
    expect(getIds(getLocationPool(['outdoors'], false)).sort()).toEqual(
      CLASSIC_RIDDLES.map(({ locationId }) => locationId).sort(),
    );
  });

  it('is limited to the chosen rooms with Premium', () => {
    const locations = getLocationPool(['hall', 'outdoors'], true);
    expect(new Set(getRooms({ locations }))).toEqual(new Set(['hall', 'outdoors']));
  });

  it('gives an empty plan when no room is chosen', () => {
    expect(createPlan(getLocationPool([], true), 8).locations).toEqual([]);
  });
});

describe('any plan', () => {
  it('repeats no location', () => {
    checkPlans(({ locations }) => {
      expect(new Set(locations).size).toBe(locations.length);
    });
  });

  it('uses only locations from the pool', () => {
    checkPlans(({ locations }, pool) => {
      expect(locations.filter((location) => !pool.includes(location))).toEqual([]);
    });
  });

  it('has as few neighbours in one room as its locations allow', () => {
    checkPlans((plan) => {
      const rooms = getRooms(plan);
      const roomCounts = ROOMS.map((room) => rooms.filter((other) => other === room).length);
      const unavoidableCount = Math.max(0, 2 * Math.max(...roomCounts) - rooms.length - 1);
      expect(countSameRoomNeighbors(plan)).toBe(unavoidableCount);
    });
  });
});

describe('a new plan', () => {
  it('has the requested count, or the whole pool when that is smaller', () => {
    checkPlans(({ locations }, pool, eggCount) => {
      expect(locations).toHaveLength(Math.min(eggCount, pool.length));
    }, 0);
  });

  it('chooses locations that alternate rooms whenever the pool has enough', () => {
    checkPlans((plan, pool) => {
      const eggCount = plan.locations.length;
      const usableCounts = ROOMS.map((room) =>
        Math.min(pool.filter((location) => location.room === room).length, Math.ceil(eggCount / 2)),
      );
      const isPossible = usableCounts.reduce((sum, count) => sum + count) >= eggCount;
      expect(countSameRoomNeighbors(plan) === 0).toBe(isPossible);
    }, 0);
  });

  it('varies with the random source', () => {
    expect(resizePlan(EMPTY_PLAN, indoorPool, 8, () => 0.99)).not.toEqual(
      createPlan(indoorPool, 8),
    );
  });
});

describe('changing a plan', () => {
  const plan = createPlan(indoorPool, 8);
  const rejectedLocation = plan.locations[3];

  it('keeps the chosen locations when the count grows', () => {
    const { locations } = resizePlan(plan, indoorPool, 9, getZero);
    expect(getIds(locations)).toEqual(expect.arrayContaining(getIds(plan.locations)));
  });

  it('replaces the locations of a deselected room', () => {
    const pool = getLocationPool(['hall', 'bedroom'], true);
    expect(getRooms(resizePlan(plan, pool, 8, getZero)).sort()).toEqual([
      ...Array(4).fill('bedroom'),
      ...Array(4).fill('hall'),
    ]);
  });

  it('uses a newly selected room', () => {
    const pool = getLocationPool([...ROOMS], true);
    expect(getRooms(resizePlan(plan, pool, 8, getZero))).toContain('outdoors');
  });

  it('alternates rooms once a second room is selected', () => {
    const kitchenPlan = createPlan(getLocationPool(['kitchen'], true), 8);
    const pool = getLocationPool(['kitchen', 'outdoors'], true);
    expect(countSameRoomNeighbors(resizePlan(kitchenPlan, pool, 8, getZero))).toBe(0);
  });

  it('swaps only the rejected location', () => {
    const { locations } = swapLocation(plan, rejectedLocation, indoorPool, getZero);
    const changedIndexes = [...locations.keys()].filter(
      (index) => locations[index] !== plan.locations[index],
    );
    expect(changedIndexes).toEqual([3]);
  });

  it('alternates rooms after a swap that has to change room', () => {
    const pool = ['fridge', 'apron', 'sofa', 'bed'].map(findLocation);
    const twoEggPlan = { ...EMPTY_PLAN, locations: [pool[0], pool[2]] };
    expect(countSameRoomNeighbors(swapLocation(twoEggPlan, pool[2], pool, getZero))).toBe(0);
  });

  it('does not offer a swapped location again', () => {
    const swappedPlan = swapLocation(plan, rejectedLocation, indoorPool, getZero);
    expect(getSwapCandidates(swappedPlan, indoorPool)).not.toContain(rejectedLocation);
  });

  it('does not bring back a removed location while others remain', () => {
    const reducedPlan = removeLocation(plan, rejectedLocation);
    const { locations } = resizePlan(reducedPlan, indoorPool, indoorPool.length - 1, getZero);
    expect(locations).not.toContain(rejectedLocation);
  });

  it('brings back a removed location when no other remains', () => {
    const reducedPlan = removeLocation(createPlan(classicPool, 8), classicPool[0]);
    expect(resizePlan(reducedPlan, classicPool, 8, getZero).locations).toContain(classicPool[0]);
  });
});

describe('adding the eggs', () => {
  const freeContext = buildEditContext({ isPremium: false });
  const generateForAge = (ageRange, huntOptions) =>
    generateHunt(buildHunt(huntOptions), indoorPool, ageRange, buildEditContext());
  const getRiddles = ({ eggs }) => eggs.map((egg) => getRiddle(egg.libraryRiddleId));

  it.each(AGE_RANGES)('adds one riddle for ages %s per location, in order', (ageRange) => {
    expect(getRiddles(generateForAge(ageRange))).toMatchObject(
      indoorPool.map(({ id }) => ({ locationId: id, ageRange })),
    );
  });

  it('adds Classic riddles for a free user', () => {
    expect(getRiddles(generateHunt(buildHunt(), classicPool, null, freeContext))).toMatchObject(
      classicPool.map(({ id }) => ({ locationId: id, free: true })),
    );
  });

  it('refuses riddles by age for a free user', () => {
    expect(() => generateHunt(buildHunt(), classicPool, '5-6', freeContext)).toThrow(HuntRuleError);
  });

  it('turns on picture hints only for ages 3–4', () => {
    expect(AGE_RANGES.filter((ageRange) => generateForAge(ageRange).pictureHints)).toEqual(['3-4']);
  });

  it('keeps picture hints that the planner turned on', () => {
    expect(generateForAge('10+', { pictureHints: true }).pictureHints).toBe(true);
  });
});
