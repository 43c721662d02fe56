import { findLocation } from '../../lib/library';
import { toPrintableHunt } from '../../lib/print/toPrintableHunt';
import { buildHunt, getRiddle } from '../support/builders';

const riddle = getRiddle('classic-fridge');
const eggs = [
  { riddleId: riddle.id, pin: '0042' },
  { photoUri: 'a.jpg' },
  { photoUri: 'lost.jpg' },
];

function buildPrintableHunt(options) {
  const getPhotoUri = (fileName) => (fileName === 'lost.jpg' ? null : `file:///photos/${fileName}`);
  return toPrintableHunt(buildHunt({ eggs, ...options }), getPhotoUri);
}

describe('a printable hunt', () => {
  it('has the name and every egg, found or not', () => {
    expect(buildPrintableHunt({ foundCount: 2 })).toMatchObject({
      name: 'Garden',
      eggs: [{ position: 1 }, { position: 2 }, { position: 3 }],
    });
  });

  it('has the clue and the answers of a riddle', () => {
    expect(buildPrintableHunt().eggs[0]).toEqual({
      position: 1,
      clueText: riddle.text,
      photoUri: null,
      hint: riddle.hint,
      color: 'pink',
      hunterName: null,
      label: 'Fridge',
      placementNote: findLocation('fridge').placementInstruction,
      pin: '0042',
    });
  });

  it('resolves the file name of a photo', () => {
    expect(buildPrintableHunt().eggs[1]).toMatchObject({
      clueText: null,
      photoUri: 'file:///photos/a.jpg',
    });
  });

  it('keeps an egg whose photo is missing', () => {
    expect(buildPrintableHunt().eggs[2]).toMatchObject({ photoUri: null, label: 'Photo clue' });
  });

  it('names the hunter whose turn each egg is', () => {
    const hunters = [
      { name: 'Mia', color: 'pink' },
      { name: 'Leo', color: 'teal' },
    ];
    const names = buildPrintableHunt({ hunters }).eggs.map(({ hunterName }) => hunterName);
    expect(names).toEqual(['Mia', 'Leo', 'Mia']);
  });

  it('gives each egg the colour of its hunter', () => {
    const { eggs } = buildPrintableHunt({ hunters: [{ name: 'Mia', color: 'blue' }] });
    expect(eggs.map(({ color }) => color)).toEqual(['blue', 'blue', 'blue']);
  });
});
