import { useState } from 'react';

import {
  EMPTY_PLAN,
  getLocationPool,
  getSwapCandidates,
  removeLocation,
  resizePlan,
  swapLocation,
} from '../lib/generateHunt';
import { ROOMS, type Location, type Room } from '../lib/library';

const INITIAL_EGG_COUNT = 8;
const INDOOR_ROOMS = ROOMS.filter((room) => room !== 'outdoors');

export function useQuickHuntPlan(isPremium: boolean) {
  const [rooms, setRooms] = useState<Room[]>(INDOOR_ROOMS);
  // Kept apart from the plan, so that a count limited by few rooms recovers when rooms are added.
  const [requestedCount, setRequestedCount] = useState(INITIAL_EGG_COUNT);
  const pool = getLocationPool(rooms, isPremium);
  const [plan, setPlan] = useState(() =>
    resizePlan(EMPTY_PLAN, pool, INITIAL_EGG_COUNT, Math.random),
  );
  const canSwap = isPremium && getSwapCandidates(plan, pool).length > 0;

  return {
    rooms,
    locations: plan.locations,
    maxEggCount: pool.length,
    canSwap,

    toggleRoom(room: Room) {
      const nextRooms = rooms.includes(room)
        ? rooms.filter((other) => other !== room)
        : [...rooms, room];
      setRooms(nextRooms);
      setPlan(resizePlan(plan, getLocationPool(nextRooms, isPremium), requestedCount, Math.random));
    },

    setEggCount(eggCount: number) {
      setRequestedCount(eggCount);
      setPlan(resizePlan(plan, pool, eggCount, Math.random));
    },

    /** Swaps `location` when another is available, and removes it otherwise. */
    rejectLocation(location: Location) {
      if (canSwap) return setPlan(swapLocation(plan, location, pool, Math.random));
      setRequestedCount(plan.locations.length - 1);
      setPlan(removeLocation(plan, location));
    },
  };
}
