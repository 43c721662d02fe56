import { cameraStates } from './camera';
import { clueEditorStates } from './clueEditor';
import { editorStates } from './editor';
import { gateStates } from './gate';
import { homeStates } from './home';
import { huntSetupStates } from './huntSetup';
import { libraryStates } from './library';
import { playStates } from './play';
import { premiumStates } from './premium';
import { problemStates } from './problems';
import { settingsStates } from './settings';
import { themeStates } from './theme';
import { suspendLongTimeouts } from '../support/faults';
import { expect } from '../support/fixtures';

/**
 * Every screen state by name. `showState` applies the fields of a state in this order:
 * - `beforeLoad(page)`, optional: installs a fault.
 * - `scenario`: the options of `app.open`.
 * - `isTransient`, optional: keeps a state that a timeout would end.
 * - `taps`, optional: controls to tap, each a name or `[name, role]`.
 * - `act(app)`, optional: any further input.
 * - `expectedText` or `expectedControl`: identifies the state, and is scrolled into view.
 */
export const SCREEN_STATES = {
  ...homeStates,
  ...editorStates,
  ...libraryStates,
  ...clueEditorStates,
  ...cameraStates,
  ...huntSetupStates,
  ...themeStates,
  ...playStates,
  ...gateStates,
  ...settingsStates,
  ...premiumStates,
  ...problemStates,
};

/** Longer than the sheet, dialog and switch animations, which scripts drive. */
const ANIMATION_DURATION_MS = 350;

async function waitForRendering(page) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() => {
    // Images load lazily, so one outside the viewport may never complete.
    const isPending = (image) => {
      const { top, bottom } = image.getBoundingClientRect();
      return !image.complete && bottom > 0 && top < window.innerHeight;
    };
    return document.fonts.status === 'loaded' && ![...document.images].some(isPending);
  });
}

export async function showState(app, state) {
  const { beforeLoad, scenario, isTransient, taps = [], act, expectedText } = state;
  await beforeLoad?.(app.page);
  await app.open(scenario);
  if (isTransient) await suspendLongTimeouts(app.page);
  for (const control of taps) await app.tap(...[control].flat());
  await act?.(app);

  const matches = expectedText
    ? app.getText(expectedText)
    : app.getControl(...[state.expectedControl].flat());
  // An overlay comes after the screen that it covers.
  const target = matches.last();
  await target.scrollIntoViewIfNeeded();
  await waitForRendering(app.page);
  await expect(target).toBeVisible();
}
