import { router } from 'expo-router';

import { useGateStore } from './useStoreState';

/** Returns a function that unlocks the planner's routes and opens one. Call it after the gate. */
export function useOpenPlannerRoute() {
  const setUnlocked = useGateStore((state) => state.setUnlocked);
  return (route: string) => {
    setUnlocked(true);
    router.push(route);
  };
}
