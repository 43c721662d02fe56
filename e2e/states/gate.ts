import { completeHold, passAdultCheck, pressHoldButton } from '../support/adultCheck';
import { simulateBackground } from '../support/faults';
import { PASSCODE } from '../support/scenarios';

const scenario = { settings: { passcode: PASSCODE } };

function buildPasscodeState(digits, expectedText) {
  return { scenario, taps: ['Settings'], act: (app) => app.enterCode(digits), expectedText };
}

function buildAdultCheckState(act, expectedText) {
  return { scenario, taps: ['Settings', 'Forgot passcode?'], act, expectedText };
}

export const gateStates = {
  'gate-passcode': buildPasscodeState('12', 'Grown-ups only'),
  'gate-incorrect': buildPasscodeState('9999', 'That’s not the passcode.'),
  'gate-lockout': buildPasscodeState('9999'.repeat(5), /^Try again in/),
  'gate-after-background': {
    scenario,
    taps: ['Settings'],
    async act(app) {
      await app.enterCode(PASSCODE);
      await app.getText('Change passcode').waitFor();
      await simulateBackground(app.page, 60_000);
    },
    expectedText: 'Grown-ups only',
  },
  'gate-adult-check': buildAdultCheckState(undefined, '? × ? + ?'),
  'gate-adult-check-holding': {
    ...buildAdultCheckState(pressHoldButton, /^\d+ × /),
    isTransient: true,
  },
  'gate-adult-check-answer': buildAdultCheckState(completeHold, 'Now type the answer.'),
  'gate-adult-check-incorrect': buildAdultCheckState(async (app) => {
    await completeHold(app);
    await app.enterCode('000');
  }, 'Not quite. Here’s a new sum.'),
  'gate-passcode-cleared': buildAdultCheckState(passAdultCheck, 'Passcode cleared'),
};
