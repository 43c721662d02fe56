import { expect } from './fixtures';

/** Starts on Home and ends in the editor of the new hunt. */
export async function createHunt(app, name) {
  await app.tap('New hunt');
  await app.getField('Hunt name').fill(name);
  await app.tap('Create');
}

/** Starts and ends in the editor. */
export async function addClassicRiddles(app, locationNames) {
  await app.tap('Add egg');
  await app.tap(/^Classic/);
  for (const name of locationNames) await app.tap(new RegExp(`^Add riddle: ${name}`));
  await app.tap('Done');
}

/** Starts and ends in the editor. `fields` maps the label of each field to its value. */
export async function addTextClue(app, fields) {
  await app.tap('Add egg');
  await app.tap('Write', 'tab');
  for (const [label, value] of Object.entries(fields)) await app.getField(label).fill(value);
  await app.tap('Save');
}

/** In the browser the shutter is enabled before the video has a frame. */
export async function waitForCameraFrame(app) {
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

/** Starts in the live view and ends in the review. */
export async function takePhoto(app) {
  await waitForCameraFrame(app);
  await app.tap('Take photo');
}

/** Starts and ends in the editor. */
export async function addPhotoClue(app) {
  await app.tap('Add egg');
  await app.tap('Photo', 'tab');
  await takePhoto(app);
  await app.tap('Use photo');
  await app.tap('Save');
}

export async function addHunter(app, name) {
  await app.tap('Add a hunter');
  await app.getField('Name').fill(name);
  await app.tap('Save');
}

/** The editor's cards are labelled `labels`, in this order and numbered from 1. */
export async function expectEggOrder(app, labels) {
  await expect(app.getEggCards()).toHaveCount(labels.length);
  for (const [index, label] of labels.entries()) {
    await expect(app.getEggCards().nth(index)).toHaveAccessibleName(
      new RegExp(`^Egg ${index + 1}: ${label},`),
    );
  }
}
