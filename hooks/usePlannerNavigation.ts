import { router } from 'expo-router';

import { useGateStore } from './useStoreState';
import { routes } from '../lib/routes';

/** Returns a function that unlocks the planner's routes and opens one. Call it after the gate. */
export function useOpenPlannerRoute() {
  const setUnlocked = useGateStore((state) => state.setUnlocked);
  return (route: string) => {
    setUnlocked(true);
    router.push(route);
  };
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(routes.home);
}

export function goHome(): void {
  router.dismissTo(routes.home);
}

export function openPremium(): void {
  router.push(routes.premium);
}
