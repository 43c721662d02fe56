import { routes } from '../../lib/routes';
import { buildHunt } from '../../test/support/builders';
import { PASSCODE } from '../support/scenarios';

const scenario = { path: routes.settings };

function buildUnlockedState(names, expectedText) {
  return {
    scenario: { settings: { passcode: PASSCODE, premium: true } },
    isTransient: true,
    taps: ['Settings'],
    async act(app) {
      await app.enterCode(PASSCODE);
      for (const name of names) await app.tap(name);
    },
    expectedText,
  };
}

function buildSetupState(digits, expectedText) {
  const act = (app) => app.enterCode(digits);
  return { isTransient: true, taps: ['Settings', /^Set passcode/], act, expectedText };
}

function buildRestoreState(query, expectedText) {
  const taps = ['Restore purchases'];
  return { scenario: { ...scenario, query }, isTransient: true, taps, expectedText };
}

export const settingsStates = {
  'settings-default': { scenario, expectedText: 'Set passcode' },
  'settings-passcode-premium': buildUnlockedState([], 'Change passcode'),
  'settings-clear-passcode-dialog': buildUnlockedState(['Clear passcode'], 'Clear the passcode?'),
  'settings-passcode-cleared-toast': buildUnlockedState(
    ['Clear passcode', 'Clear'],
    'Passcode cleared',
  ),
  'settings-passcode-setup': buildSetupState('', 'Choose a passcode'),
  'settings-passcode-confirm': buildSetupState(PASSCODE, 'Type it again'),
  'settings-passcode-equals-pin': {
    ...buildSetupState(PASSCODE, 'This is also an egg’s PIN'),
    scenario: {
      hunts: [buildHunt({ eggs: [{ text: 'Clue', pin: PASSCODE }] })],
    },
  },
  'settings-passcode-mismatch': buildSetupState(`${PASSCODE}9999`, /^Those didn’t match/),
  'settings-passcode-set-toast': buildSetupState(PASSCODE.repeat(2), 'Passcode set'),
  'settings-restoring': buildRestoreState({ billingDelayMs: 60_000 }, 'Restore purchases'),
  'settings-restore-not-found': buildRestoreState({}, 'No purchase found'),
  'settings-restore-unavailable': buildRestoreState(
    { billing: 'unavailable' },
    'Purchase unavailable, try later',
  ),
  'settings-privacy': { scenario: { path: routes.privacy }, expectedText: 'Privacy' },
};
