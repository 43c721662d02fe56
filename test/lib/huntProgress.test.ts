import { addTextEgg, moveEgg, removeEgg, setHuntOptions, updateEgg } from '../../lib/huntEdits';
import {
  countFoundEggs,
  findEgg,
  findLastFoundEgg,
  markEggFound,
  markEggUnfound,
  resetHunt,
  selectEgg,
  startHunt,
} from '../../lib/huntProgress';
import { buildEditContext, buildHunt, NOW } from '../support/builders';

const LATER = '2027-03-28T09:00:00.000Z';
const eggs = ['A', 'B', 'C'].map((text) => ({ text }));
const failedPinLockout = { failedAttemptCount: 5, lockedUntil: 1 };

const buildStartedHunt = (options) => buildHunt({ eggs, foundCount: 0, ...options });
const getEggId = (hunt, text) => hunt.eggs.find((egg) => egg.text === text).id;
const getCurrentText = (hunt) => findEgg(hunt, hunt.currentEggId)?.text;
const selectByText = (hunt, text) => selectEgg(hunt, getEggId(hunt, text));
const removeByText = (hunt, text) => removeEgg(hunt, getEggId(hunt, text));
const markCurrentFound = (hunt, now = NOW) => markEggFound(hunt, hunt.currentEggId, now);

describe('the status', () => {
  it.each([
    ['draft', 'without eggs', {}],
    ['draft', 'when started without eggs', { foundCount: 0 }],
    ['ready', 'with eggs, before Play', { eggs }],
    ['in_progress', 'on Play', { eggs, foundCount: 0 }],
    ['in_progress', 'with one egg left', { eggs, foundCount: 2 }],
    ['finished', 'when every egg is found', { eggs, foundCount: 3 }],
  ])('is %s %s', (status, _description, options) => {
    expect(buildHunt(options).status).toBe(status);
  });

  it('is finished when the last unfound egg is deleted', () => {
    expect(removeByText(buildStartedHunt({ foundCount: 2 }), 'C').status).toBe('finished');
  });

  it('is in_progress when an egg is added to a finished hunt', () => {
    const hunt = addTextEgg(buildStartedHunt({ foundCount: 3 }), { text: 'D' }, buildEditContext());
    expect([hunt.status, getCurrentText(hunt)]).toEqual(['in_progress', 'D']);
  });

  it('is ready when a started hunt is emptied and refilled', () => {
    const emptiedHunt = ['A', 'B', 'C'].reduce(removeByText, buildStartedHunt());
    expect(addTextEgg(emptiedHunt, { text: 'D' }, buildEditContext()).status).toBe('ready');
  });
});

describe('Play', () => {
  it('starts at the first egg', () => {
    expect(getCurrentText(buildStartedHunt())).toBe('A');
  });

  it('resumes a started hunt unchanged', () => {
    const hunt = selectByText(buildStartedHunt({ foundCount: 1 }), 'C');
    expect(startHunt(hunt, LATER)).toEqual(hunt);
  });
});

describe('marking an egg found', () => {
  it('records the time', () => {
    const hunt = markCurrentFound(buildStartedHunt(), LATER);
    expect(hunt.eggs[0]).toMatchObject({ found: true, foundAt: LATER });
  });

  it('marks one egg for a double tap', () => {
    const hunt = buildStartedHunt();
    expect(countFoundEggs(markEggFound(markCurrentFound(hunt), hunt.currentEggId, NOW))).toBe(1);
  });

  it('has no effect before Play', () => {
    const hunt = buildHunt({ eggs });
    expect(markEggFound(hunt, getEggId(hunt, 'A'), NOW)).toEqual(hunt);
  });

  it('clears the egg’s failed PIN attempts', () => {
    const hunt = buildStartedHunt({ eggs: [{ text: 'A', pinLockout: failedPinLockout }] });
    expect(markCurrentFound(hunt).eggs[0].pinLockout).toEqual({
      failedAttemptCount: 0,
      lockedUntil: null,
    });
  });

  it.each([true, false])('is reversed by Undo when sequential is %s', (sequential) => {
    const hunt = selectByText(buildStartedHunt({ sequential, foundCount: 1 }), 'C');
    expect(markEggUnfound(markCurrentFound(hunt), hunt.currentEggId)).toEqual(hunt);
  });

  it('is reversed by Undo on the last egg', () => {
    const hunt = buildStartedHunt({ foundCount: 2 });
    expect(markEggUnfound(markCurrentFound(hunt), hunt.currentEggId)).toEqual(hunt);
  });
});

describe('sequential mode', () => {
  const hunt = buildStartedHunt({ sequential: true });

  it('shows the next clue after an egg is found', () => {
    expect(getCurrentText(markCurrentFound(hunt))).toBe('B');
  });

  it('does not open a later egg', () => {
    expect(getCurrentText(selectByText(hunt, 'C'))).toBe('A');
  });

  it('does not mark a later egg found', () => {
    expect(countFoundEggs(markEggFound(hunt, getEggId(hunt, 'C'), NOW))).toBe(0);
  });

  it('follows an egg moved to the top', () => {
    expect(getCurrentText(moveEgg(hunt, 2, 0))).toBe('C');
  });

  it('returns to the first unfound egg when turned on during a hunt', () => {
    const freeHunt = selectByText(buildStartedHunt(), 'C');
    expect(getCurrentText(setHuntOptions(freeHunt, { sequential: true }))).toBe('A');
  });
});

describe('free mode', () => {
  const hunt = selectByText(buildStartedHunt(), 'B');

  it('opens any unfound egg', () => {
    expect(getCurrentText(hunt)).toBe('B');
  });

  it('does not open a found egg', () => {
    expect(getCurrentText(selectByText(markCurrentFound(hunt), 'B'))).toBe('C');
  });

  it('returns to a skipped egg after the last one', () => {
    expect(getCurrentText(markCurrentFound(markCurrentFound(hunt)))).toBe('A');
  });

  it('keeps the open egg through a reorder', () => {
    expect(getCurrentText(moveEgg(hunt, 1, 2))).toBe('B');
  });

  it('opens another egg when the open one is deleted', () => {
    expect(['A', 'C']).toContain(getCurrentText(removeByText(hunt, 'B')));
  });
});

describe('the last found egg', () => {
  it('is absent before any is found', () => {
    expect(findLastFoundEgg(buildStartedHunt())).toBeUndefined();
  });

  it('is the latest in time, not in position', () => {
    const hunt = markCurrentFound(selectByText(buildStartedHunt(), 'C'));
    expect(findLastFoundEgg(markCurrentFound(hunt, LATER)).text).toBe('A');
  });
});

describe('a reset', () => {
  const readyHunt = buildHunt({ eggs: [{ text: 'A', pin: '0042' }, { text: 'B' }] });

  it('returns a played hunt to what it was before Play', () => {
    expect(resetHunt(markCurrentFound(startHunt(readyHunt, NOW)))).toEqual(readyHunt);
  });

  it.each([
    ['hiding list ticks', { isPlaced: true }],
    ['PIN lockouts', { pinLockout: failedPinLockout }],
  ])('clears %s', (_description, fields) => {
    expect(resetHunt(updateEgg(readyHunt, getEggId(readyHunt, 'A'), fields))).toEqual(readyHunt);
  });

  it('leaves an empty hunt a draft', () => {
    expect(resetHunt(buildHunt()).status).toBe('draft');
  });
});
