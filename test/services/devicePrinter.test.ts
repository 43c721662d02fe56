import { printAsync } from 'expo-print';

import { createDevicePrinter } from '../../services/printing/devicePrinter';
import { listFileUris, mockDisk, resetMockDisk } from '../mocks/expoFileSystem';
import { resetMockManipulator } from '../mocks/expoImageManipulator';

jest.mock('expo-file-system', () => require('../mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => require('../mocks/expoImageManipulator'));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const PHOTO_URI = 'file:///documents/photos/tree.jpg';
const EGG = {
  color: 'pink',
  hint: null,
  hunterName: null,
  label: 'Tree',
  placementNote: null,
  pin: null,
};
const HUNT = {
  name: 'Garden',
  eggs: [
    { ...EGG, position: 1, clueText: 'I have leaves', photoUri: null },
    { ...EGG, position: 2, clueText: null, photoUri: PHOTO_URI },
  ],
};

const printer = createDevicePrinter();
const createError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  resetMockDisk();
  resetMockManipulator();
  printAsync.mockReset();
  mockDisk.files.set(PHOTO_URI, { size: 300_000, width: 1200, height: 1600 });
});

test("prints the hunt's document at a fixed text size", async () => {
  await printer.printHunt(HUNT);
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('I have leaves'),
    textZoom: 100,
  });
});

test('inlines a downsized photo in place of its file URL', async () => {
  await printer.printHunt(HUNT);
  const { html } = printAsync.mock.calls[0][0];
  expect(html).toContain(`src="data:image/jpeg;base64,${btoa('600x800')}"`);
  expect(html).not.toContain('file:');
});

test('deletes the temporary files and keeps the photo', async () => {
  await printer.printHunt(HUNT);
  expect(listFileUris()).toEqual([PHOTO_URI]);
});

test('resolves when the iOS print dialog is dismissed', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.printHunt(HUNT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHunt(HUNT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('rejects without opening the dialog when a photo cannot be read', async () => {
  mockDisk.files.clear();
  await expect(printer.printHunt(HUNT)).rejects.toThrow('Could not load');
  expect(printAsync).not.toHaveBeenCalled();
});
