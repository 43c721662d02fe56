import { Image } from 'expo-image';
import { act } from 'expo-router/testing-library';

import { ANDROID_BACK_CASES } from '../../support/androidBack';
import { launchApp, screen, tap } from '../../support/app';
import { createPlayServices, findCurrentEgg, launchPlay } from '../../support/play';

const PHOTO_MISSING_MESSAGE = 'Photo missing – retake in editor';
const EGGS = [{ photoUri: 'bench.jpg', hint: 'Somewhere to sit' }, { photoUri: 'tree.jpg' }];

function getPhotos() {
  return screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.source?.uri);
}

describe('a picture clue', () => {
  beforeEach(() => launchPlay({ eggs: EGGS }));

  test('shows the whole photo without keeping a copy on disk', () => {
    expect(getPhotos().map(({ props }) => props)).toMatchObject([
      { source: { uri: 'file:///photos/bench.jpg' }, contentFit: 'contain', cachePolicy: 'memory' },
    ]);
  });

  test('keeps the photo beside its hint', async () => {
    await tap('Show hint');

    expect(screen.getByText('Somewhere to sit')).toBeOnTheScreen();
    expect(getPhotos()).toHaveLength(1);
  });

  test('opens uncropped in a full-screen view that hides the controls', async () => {
    await tap('Make the photo bigger');

    expect(getPhotos().at(-1).props).toMatchObject({
      source: { uri: 'file:///photos/bench.jpg' },
      contentFit: 'contain',
    });
    expect(screen.queryByRole('button', { name: 'Found it!' })).toBeNull();
  });

  test.each([['Close', () => tap('Close')], ...ANDROID_BACK_CASES])(
    'returns from the full-screen view with %s',
    async (_, closeViewer) => {
      await tap('Make the photo bigger');
      await closeViewer();

      expect(screen.getByRole('button', { name: 'Found it!' })).toBeOnTheScreen();
    },
  );

  test('shows the placeholder when the file cannot be decoded', () => {
    act(() => getPhotos()[0].props.onError({ error: 'The image is corrupt.' }));

    expect(screen.getByText(PHOTO_MISSING_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a picture clue whose file is missing', () => {
  beforeEach(() => {
    const services = createPlayServices({ eggs: EGGS });
    services.photoStorage.files.delete('bench.jpg');
    return launchApp(services);
  });

  test('shows the placeholder and no full-screen button', () => {
    expect(screen.getByText(PHOTO_MISSING_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Make the photo bigger' })).toBeNull();
  });

  test('can still be found, and the next photo is shown', async () => {
    await findCurrentEgg();

    expect(screen.queryByText(PHOTO_MISSING_MESSAGE)).toBeNull();
    expect(getPhotos()[0].props.source.uri).toBe('file:///photos/tree.jpg');
  });
});
