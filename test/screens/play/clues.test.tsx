import { fireEvent } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { TILE_SIZE } from '../../../components/play/EggTile';
import { advanceTime, launchWith, screen, tap } from '../../support/app';
import { buildHunt, buildRiddleEggs } from '../../support/builders';
import { findCurrentEgg, getTileLabels, launchPlay, TEXT_EGGS } from '../../support/play';

describe('starting Play', () => {
  test('shows the first clue and marks the hunt as in progress', async () => {
    const { huntStore } = await launchWith({ hunts: [buildHunt({ eggs: TEXT_EGGS })] });
    await tap('Play Garden');

    expect(screen.getByRole('heading', { name: 'Egg 1 of 3' })).toBeOnTheScreen();
    expect(screen.getByText('First clue')).toBeOnTheScreen();
    expect(huntStore.getStoredHunts()[0].status).toBe('in_progress');
  });

  test('shows a clue with its own line breaks, script and emoji', async () => {
    const text = 'ابحث هنا 🐰\n卵はどこ?';
    await launchPlay({ eggs: [{ text }] });

    expect(screen.getByText(text, { normalizer: (value) => value })).toBeOnTheScreen();
  });
});

describe('sequential mode', () => {
  test('locks the tiles of later eggs', async () => {
    await launchPlay({ sequential: true, foundCount: 1 });

    expect(getTileLabels()).toEqual(['Egg 1, found', 'Egg 2, current', 'Egg 3, locked']);
  });

  test('has no pressable tile', async () => {
    await launchPlay({ sequential: true, foundCount: 1 });
    fireEvent.press(screen.getByLabelText('Egg 3, locked'));

    expect(screen.queryByRole('button', { name: /^Egg \d/ })).toBeNull();
    expect(screen.getByText('Second clue')).toBeOnTheScreen();
  });

  test('unlocks only the next egg when one is found', async () => {
    await launchPlay({ sequential: true });
    await findCurrentEgg();

    expect(screen.getByText('Second clue')).toBeOnTheScreen();
    expect(getTileLabels()).toEqual(['Egg 1, found', 'Egg 2, current', 'Egg 3, locked']);
  });

  test('scrolls the strip to the current egg', async () => {
    const stripWidth = 300;
    await launchPlay({ sequential: true, eggs: buildRiddleEggs(30), foundCount: 20 });
    const strip = screen.UNSAFE_getByType(FlatList);
    const scrollToOffset = jest.spyOn(strip.instance, 'scrollToOffset');
    fireEvent(strip, 'layout', { nativeEvent: { layout: { width: stripWidth, height: 60 } } });
    await findCurrentEgg();

    const [{ offset }] = scrollToOffset.mock.lastCall;
    expect(offset).toBeLessThanOrEqual(21 * TILE_SIZE);
    expect(offset + stripWidth).toBeGreaterThanOrEqual(22 * TILE_SIZE);
  });
});

describe('free mode', () => {
  test('opens any unfound egg from its tile and numbers it by position', async () => {
    await launchPlay();
    await tap('Egg 3, not found yet');

    expect(screen.getByText('Egg 3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Third clue')).toBeOnTheScreen();
  });

  test('does not reopen a found egg', async () => {
    await launchPlay({ foundCount: 1 });

    expect(getTileLabels()).toEqual(['Egg 1, found', 'Egg 2, current', 'Egg 3, not found yet']);
    expect(screen.queryByRole('button', { name: /^Egg 1/ })).toBeNull();
  });

  test('returns to a skipped egg after the last one is found', async () => {
    await launchPlay();
    await tap('Egg 3, not found yet');
    await findCurrentEgg();

    expect(screen.getByText('First clue')).toBeOnTheScreen();
    expect(getTileLabels()).toEqual(['Egg 1, current', 'Egg 2, not found yet', 'Egg 3, found']);
  });

  test('continues with an egg that is chosen during the found animation', async () => {
    await launchPlay();
    await tap('Found it!');
    await tap('Egg 3, not found yet');
    await advanceTime(2000);

    expect(screen.getByText('Third clue')).toBeOnTheScreen();
  });
});
