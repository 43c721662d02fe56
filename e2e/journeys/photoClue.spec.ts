import sharp from 'sharp';

import { buildHunt } from '../../test/support/builders';
import { addPhotoClue, takePhoto } from '../support/actions';
import { denyCamera } from '../support/faults';
import { expect, test } from '../support/fixtures';
import { buildEditorScenario, buildEggScenario } from '../support/scenarios';
import { readStoredPhotos, SAMPLE_PHOTO_FILE_NAME } from '../support/storage';

const photoEggScenario = buildEggScenario({ photoUri: SAMPLE_PHOTO_FILE_NAME });
const photoTabScenario = buildEditorScenario(buildHunt(), '/add/photo');

test('a photo from the camera is the clue in Play after a reload', async ({ app, page }) => {
  await app.open(buildEditorScenario(buildHunt()));
  await addPhotoClue(app);
  await app.tap('Play');

  await page.reload();

  const [photoUri] = await readStoredPhotos(page);
  await expect(app.getControl('Picture clue', 'img')).toHaveAttribute('src', photoUri);
});

test('a photo is stored as a JPEG of at most 1600 pixels', async ({ app, page }) => {
  await app.open(buildEditorScenario(buildHunt()));

  await addPhotoClue(app);

  const [photoUri] = await readStoredPhotos(page);
  const metadata = await sharp(Buffer.from(photoUri.split(',')[1], 'base64')).metadata();
  expect(metadata.format).toBe('jpeg');
  expect(Math.max(metadata.width, metadata.height)).toBeLessThanOrEqual(1600);
});

test('a retake replaces the photo file', async ({ app, page }) => {
  await app.open(photoEggScenario);
  const [previousUri] = await readStoredPhotos(page);

  await app.tap('Retake');
  await takePhoto(app);
  await app.tap('Use photo');

  await expect
    .poll(async () => (await readStoredPhotos(page)).map((uri) => uri === previousUri))
    .toEqual([false]);
});

test('deleting an egg deletes its photo file', async ({ app, page }) => {
  await app.open(photoEggScenario);

  await app.tap('Delete');
  await app.tap('Delete egg');

  await expect.poll(async () => (await readStoredPhotos(page)).length).toBe(0);
});

test('a denied camera offers the system settings', async ({ app, page }) => {
  const alertMessages = [];
  page.on('dialog', (dialog) => {
    alertMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await denyCamera(page);
  await app.open(photoTabScenario);
  await expect(app.getText('The camera is off')).toBeVisible();

  await app.tap('Open settings');

  await expect.poll(() => alertMessages).toEqual([expect.stringContaining('system settings')]);
});

test('a full disk uses no free slot', async ({ app }) => {
  await app.open({ ...photoTabScenario, query: { diskFull: 1 } });

  await takePhoto(app);

  await expect(app.getText('Not enough space')).toBeVisible();
  await expect(app.getText('0 of 3 free used')).toBeVisible();
});
