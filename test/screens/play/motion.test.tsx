import { tap } from '../../support/app';
import { countConfettiPieces, recordPadOffsets } from '../../support/motion';
import { launchPlay } from '../../support/play';

test('an incorrect PIN shakes the pad', async () => {
  await launchPlay({ eggs: [{ text: 'First clue', pin: '2468' }] });
  await tap('Found it!');
  const offsets = await recordPadOffsets('1111');

  expect(Math.min(...offsets)).toBeLessThan(0);
  expect(Math.max(...offsets)).toBeGreaterThan(0);
  expect(offsets.at(-1)).toBe(0);
});

test('a found egg throws confetti', async () => {
  await launchPlay();
  await tap('Found it!');

  expect(countConfettiPieces()).toBeGreaterThan(0);
});

test('the celebration throws confetti', async () => {
  await launchPlay({ foundCount: 3 });

  expect(countConfettiPieces()).toBeGreaterThan(0);
});
