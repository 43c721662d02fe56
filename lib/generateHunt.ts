import type { Hunt } from './hunt';
import { addRiddleEgg, setHuntOptions } from './huntEdits';
import type { EditContext } from './huntRules';
import {
  getLocationRiddles,
  hasClassicRiddle,
  LOCATIONS,
  type AgeRange,
  type Location,
  type Room,
} from './library';
import { pickItem, type Random } from './random';

/** A Quick hunt before its eggs are added. */
interface LocationPlan {
  locations: Location[];
  /** Swapped or removed locations, which are chosen again only when no other remains. */
  rejectedLocations: Location[];
}

export const EMPTY_PLAN: LocationPlan = { locations: [], rejectedLocations: [] };

export function getLocationPool(rooms: Room[], isPremium: boolean): Location[] {
  return LOCATIONS.filter((location) =>
    isPremium ? rooms.includes(location.room) : hasClassicRiddle(location),
  );
}

function countInRoom(locations: Location[], room: Room): number {
  return locations.filter((location) => location.room === room).length;
}

/** Gives neighbours different rooms where possible. An order that already does is unchanged. */
function alternateRooms(locations: Location[], previousRoom?: Room): Location[] {
  const eligible = locations.filter(({ room }) => room !== previousRoom);
  // A room with more than half of the remaining locations must take every second position.
  const majority = eligible.find(({ room }) => countInRoom(locations, room) * 2 > locations.length);
  const next = majority ?? eligible[0];
  if (!next) return locations;
  const remaining = locations.filter((location) => location !== next);
  return [next, ...alternateRooms(remaining, next.room)];
}

function getUnusedLocations(plan: LocationPlan, pool: Location[]): Location[] {
  return pool.filter((location) => !plan.locations.includes(location));
}

export function getSwapCandidates(plan: LocationPlan, pool: Location[]): Location[] {
  return getUnusedLocations(plan, pool).filter(
    (location) => !plan.rejectedLocations.includes(location),
  );
}

function pickFromLeastUsedRoom(plan: LocationPlan, pool: Location[], random: Random) {
  const swapCandidates = getSwapCandidates(plan, pool);
  const candidates = swapCandidates.length > 0 ? swapCandidates : getUnusedLocations(plan, pool);
  const roomCounts = candidates.map(({ room }) => countInRoom(plan.locations, room));
  const minCount = Math.min(...roomCounts);
  return pickItem(
    candidates.filter((_, index) => roomCounts[index] === minCount),
    random,
  );
}

/** Replaces locations of the most used room until no room with candidates has two fewer. */
function balanceRooms(plan: LocationPlan, pool: Location[], random: Random): Location[] {
  const { locations } = plan;
  const roomCounts = locations.map(({ room }) => countInRoom(locations, room));
  const maxCount = Math.max(...roomCounts);
  const replacement = pickFromLeastUsedRoom(plan, getSwapCandidates(plan, pool), random);
  if (!replacement || maxCount - countInRoom(locations, replacement.room) < 2) return locations;
  const replaced = locations.with(roomCounts.lastIndexOf(maxCount), replacement);
  return balanceRooms({ ...plan, locations: replaced }, pool, random);
}

/** Fits `plan` to `pool` and `eggCount`, and keeps as many of its locations as it can. */
export function resizePlan(
  plan: LocationPlan,
  pool: Location[],
  eggCount: number,
  random: Random,
): LocationPlan {
  const locations = plan.locations.filter((location) => pool.includes(location)).slice(0, eggCount);
  while (locations.length < eggCount) {
    const location = pickFromLeastUsedRoom({ ...plan, locations }, pool, random);
    if (!location) break;
    locations.push(location);
  }
  return { ...plan, locations: alternateRooms(balanceRooms({ ...plan, locations }, pool, random)) };
}

function replaceLocation(plan: LocationPlan, rejected: Location, replacement?: Location) {
  const locations = plan.locations.flatMap((location) =>
    location === rejected ? (replacement ?? []) : location,
  );
  return {
    locations: alternateRooms(locations),
    rejectedLocations: [...plan.rejectedLocations, rejected],
  };
}

export function removeLocation(plan: LocationPlan, location: Location): LocationPlan {
  return replaceLocation(plan, location);
}

/** Prefers a replacement in the same room, which leaves the order as it is. */
export function swapLocation(
  plan: LocationPlan,
  location: Location,
  pool: Location[],
  random: Random,
): LocationPlan {
  const candidates = getSwapCandidates(plan, pool);
  const sameRoom = candidates.filter(({ room }) => room === location.room);
  return replaceLocation(
    plan,
    location,
    pickItem(sameRoom, random) ?? pickFromLeastUsedRoom(plan, candidates, random),
  );
}

/** Adds one egg per location. `ageRange` null selects the Classic riddles. */
export function generateHunt(
  hunt: Hunt,
  locations: Location[],
  ageRange: AgeRange | null,
  context: EditContext,
): Hunt {
  const riddles = locations
    .flatMap((location) => getLocationRiddles(location.id))
    .filter((riddle) => riddle.ageRange === ageRange);
  const filledHunt = riddles.reduce(
    (result, riddle) => addRiddleEgg(result, riddle, context),
    hunt,
  );
  return setHuntOptions(filledHunt, { pictureHints: hunt.pictureHints || ageRange === '3-4' });
}
