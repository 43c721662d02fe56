import { router } from 'expo-router';

import { routes } from '../lib/routes';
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
