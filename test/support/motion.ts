import { fireEvent } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, enterCode, screen } from './app';
import { Confetti } from '../../components/play/Confetti';

const FRAME_MS = 20;
const FRAME_COUNT = 30;

export function countConfettiPieces() {
  return screen
    .UNSAFE_queryAllByType(Confetti)
    .flatMap((confetti) => confetti.findAll(({ props }) => props.jestAnimatedStyle)).length;
}

/** Enters `code`, and returns the horizontal offset of the pad in each frame after its last digit. */
export async function recordPadOffsets(code) {
  await enterCode(code.slice(0, -1));
  let pad = screen.getByLabelText(/digits entered$/);
  while (!pad.props.jestAnimatedStyle) pad = pad.parent;
  fireEvent.press(screen.getByRole('button', { name: code.at(-1) }), { nativeEvent: {} });

  const offsets = [];
  for (let index = 0; index < FRAME_COUNT; index += 1) {
    await advanceTime(FRAME_MS);
    offsets.push(getAnimatedStyle(pad).transform[0].translateX);
  }
  return offsets;
}
