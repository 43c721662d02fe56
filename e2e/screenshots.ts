import path from 'node:path';

import { SCREEN_STATES, showState } from './states';
import { test } from './support/fixtures';

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

const SIZES = {
  '320x568': { viewport: { width: 320, height: 568 } },
  '390x844': { viewport: { width: 390, height: 844 } },
  '820x1180': { viewport: { width: 820, height: 1180 } },
  '390x844-large-text': { viewport: { width: 390, height: 844 }, defaultQuery: { fontScale: 2 } },
};

for (const [sizeName, options] of Object.entries(SIZES)) {
  test.describe(sizeName, () => {
    test.use(options);

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        await showState(app, state);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, `${stateName}.png`) });
      });
    }
  });
}
