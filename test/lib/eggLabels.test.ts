import { getEggLabel, getPlacementNote } from '../../lib/eggLabels';
import { findLocation } from '../../lib/library';
import { buildHunt } from '../support/builders';

const riddle = { riddleId: 'classic-fridge' };
const buildEgg = (fields) => buildHunt({ eggs: [fields] }).eggs[0];

describe('the label of an egg', () => {
  it.each([
    ['the location of a riddle', { ...riddle, answerNote: 'Top shelf' }, 'Fridge'],
    ['the note of a text clue', { text: 'Look up', answerNote: 'Oak' }, 'Oak'],
    ['the note of a photo clue', { photoUri: 'tree.jpg', answerNote: 'Oak' }, 'Oak'],
    ['generic for a text clue without a note', { text: 'Look up' }, 'Your clue'],
    ['generic for a photo clue without a note', { photoUri: 'tree.jpg' }, 'Photo clue'],
    ['the note when the location is unknown', { ...riddle, locationId: 'x', answerNote: 'Y' }, 'Y'],
  ])('is %s', (_description, fields, expectedLabel) => {
    expect(getEggLabel(buildEgg(fields))).toBe(expectedLabel);
  });
});

describe('the placement note of an egg', () => {
  it.each([
    ['the location’s tip', riddle, findLocation('fridge').placementInstruction],
    ['the planner’s note in place of the tip', { ...riddle, answerNote: 'Top shelf' }, 'Top shelf'],
    ['the clue on one line, for a text clue without a note', { text: 'Look\nup' }, 'Look up'],
    ['absent when the label already is the note', { text: 'Look up', answerNote: 'Oak' }, null],
    ['absent for a photo clue', { photoUri: 'tree.jpg' }, null],
  ])('is %s', (_description, fields, expectedNote) => {
    expect(getPlacementNote(buildEgg(fields))).toBe(expectedNote);
  });
});
