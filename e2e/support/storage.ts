import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import { getPhotoFileNames } from '../../lib/huntEdits';
import { serializeValue } from '../../lib/storedValues';
import { buildSettings } from '../../test/support/builders';

const APP_KEY_PREFIX = 'cottontrail:';
export const HUNT_KEY_PREFIX = `${APP_KEY_PREFIX}hunt:`;
export const SETTINGS_KEY = `${APP_KEY_PREFIX}settings`;
export const PHOTO_KEY_PREFIX = 'fake-photo:';

/** The only `photoUri` that gets a file. Any other is a missing photo. */
export const SAMPLE_PHOTO_FILE_NAME = 'sample.jpg';
const SAMPLE_PHOTO_SOURCE = path.join(__dirname, '../../assets/sources/locations/flower-pot.svg');

async function renderSamplePhoto() {
  const jpeg = await sharp(SAMPLE_PHOTO_SOURCE).resize(900, 1200).jpeg({ quality: 70 }).toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/**
 * Stores `hunts`, the `settings` overrides and the unvalidated `rawValues` before the next page
 * load. Later loads keep what the app has written since.
 */
export async function seedStorage(page, { hunts = [], settings = null, rawValues = {} }) {
  const values = Object.fromEntries(
    hunts.map((hunt) => [HUNT_KEY_PREFIX + hunt.id, serializeValue(hunt)]),
  );
  if (settings) values[SETTINGS_KEY] = serializeValue(buildSettings(settings));
  if (hunts.flatMap(getPhotoFileNames).includes(SAMPLE_PHOTO_FILE_NAME)) {
    values[PHOTO_KEY_PREFIX + SAMPLE_PHOTO_FILE_NAME] = await renderSamplePhoto();
  }

  await page.addInitScript(
    ({ seedId, entries }) => {
      if (location.protocol !== 'http:' || sessionStorage.getItem(seedId)) return;
      sessionStorage.setItem(seedId, 'applied');
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    { seedId: randomUUID(), entries: Object.entries({ ...values, ...rawValues }) },
  );
}

function readEntries(page, keyPrefix) {
  return page.evaluate(
    (prefix) => Object.entries(localStorage).filter(([key]) => key.startsWith(prefix)),
    keyPrefix,
  );
}

export async function readStoredHunts(page) {
  return (await readEntries(page, HUNT_KEY_PREFIX)).map(([, json]) => JSON.parse(json));
}

/** Returns the data URI of each photo file. */
export async function readStoredPhotos(page) {
  return (await readEntries(page, PHOTO_KEY_PREFIX)).map(([, dataUri]) => dataUri);
}

/** Removes what an uninstall removes. The fake store's record of ownership stays. */
export async function clearAppData(page) {
  await page.evaluate(
    (prefixes) =>
      Object.keys(localStorage)
        .filter((key) => prefixes.some((prefix) => key.startsWith(prefix)))
        .forEach((key) => localStorage.removeItem(key)),
    [APP_KEY_PREFIX, PHOTO_KEY_PREFIX],
  );
}
