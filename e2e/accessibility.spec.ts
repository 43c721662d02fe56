import { AxeBuilder } from '@axe-core/playwright';

import { SCREEN_STATES, showState } from './states';
import { expect, test } from './support/fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no WCAG 2.1 A or AA violation`, async ({ app, page }) => {
    await showState(app, state);

    // Legacy mode saves a second page per analysis, and differs only for cross-origin frames.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_TAGS)
      .analyze();

    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect(failures).toEqual([]);
  });
}
