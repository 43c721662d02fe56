import { type FilePrintOptions, printAsync, type PrintOptions } from 'expo-print';

import type { Printer } from './Printer';
import { buildPrintDocument } from '../../lib/print/buildPrintDocument';
import type { PrintableEgg, PrintableHunt } from '../../lib/print/PrintableHunt';
import { compressPhoto, toDataUri } from '../photos/compressPhoto';
import { deleteFile } from '../photos/devicePhotoStorage';

/** About 270 dpi at the size of a clue card. */
const PHOTO_MAX_EDGE_PX = 800;
/** The code of `PrintIncompleteException`, with which iOS reports a dismissed print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export function createDevicePrinter(): Printer {
  return { printHunt };
}

async function printHunt(hunt: PrintableHunt): Promise<void> {
  const eggs: PrintableEgg[] = [];
  // Sequential, because each photo holds a full bitmap in memory while it is resized.
  for (const egg of hunt.eggs) {
    eggs.push({ ...egg, photoUri: egg.photoUri && (await inlinePhoto(egg.photoUri)) });
  }

  const options: PrintOptions & Pick<FilePrintOptions, 'textZoom'> = {
    html: buildPrintDocument({ ...hunt, eggs }),
    // Android's WebView otherwise scales the text by the system font size.
    textZoom: 100,
  };
  try {
    await printAsync(options);
  } catch (error) {
    if (!isCancellation(error)) throw error;
  }
}

/** iOS cannot load file URLs in printed HTML. */
async function inlinePhoto(photoUri: string): Promise<string> {
  const image = await compressPhoto(photoUri, { maxEdgePx: PHOTO_MAX_EDGE_PX, base64: true });
  deleteFile(image.uri);
  return toDataUri(image);
}

function isCancellation(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === CANCELLED_ERROR_CODE;
}
