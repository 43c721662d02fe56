export const routes = {
  home: '/',
  settings: '/settings',
  passcodeSetup: '/settings/passcode',
  privacy: '/settings/privacy',
  premium: '/premium',
} as const;

export function getHuntRoutes(huntId: string) {
  const editor = `/hunt/${huntId}`;
  return {
    editor,
    cluePicker: `${editor}/add`,
    write: `${editor}/add/write`,
    classic: `${editor}/classic`,
    theme: `${editor}/theme`,
    options: `${editor}/options`,
    quickHunt: `${editor}/quick`,
    placementChecklist: `${editor}/checklist`,
    getLocationRoute: (locationId: string) => `${editor}/location/${locationId}`,
    getEggRoute: (eggId: string) => `${editor}/egg/${eggId}`,
    getRetakeRoute: (eggId: string) => `${editor}/retake/${eggId}`,
  };
}

/** After a purchase, the Premium screen continues to `nextRoute`. */
export function getPremiumRoute(nextRoute: string) {
  return { pathname: routes.premium, params: { nextRoute } };
}
