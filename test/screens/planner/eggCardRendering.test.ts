import { EggNumber } from '../../../components/hunt/EggNumber';
import { tap, typeText } from '../../support/app';
import { buildRiddleEggs } from '../../support/builders';
import { getStoredHunt, launchHunt } from '../../support/planner';

// Each card renders one EggNumber, so its calls count the renders of the cards.
jest.mock('../../../components/hunt/EggNumber', () => ({ EggNumber: jest.fn(() => null) }));

beforeEach(() => EggNumber.mockClear());

test('typing the name does not render the egg cards again', async () => {
  const services = await launchHunt({ eggs: buildRiddleEggs(4) });
  await tap('Rename Garden');
  const renderCount = EggNumber.mock.calls.length;

  await typeText('Hunt name', 'Orchard');

  expect(getStoredHunt(services).name).toBe('Orchard');
  expect(renderCount).toBeGreaterThanOrEqual(4);
  expect(EggNumber).toHaveBeenCalledTimes(renderCount);
});

test('a long hunt renders only some of its cards', async () => {
  await launchHunt({ eggs: buildRiddleEggs(120) });

  const renderedPositions = EggNumber.mock.calls.map(([props]) => props.position);
  expect(renderedPositions).toContain(1);
  expect(renderedPositions).not.toContain(120);
});
