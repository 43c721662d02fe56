import { createFakeBilling, FAKE_OUTCOMES, type FakeBillingOptions } from './fakeBilling';
import { buildPrintDocument } from '../lib/print/buildPrintDocument';
import { compressPhoto, toDataUri } from '../services/photos/compressPhoto';
import { createPhotoFileName } from '../services/photos/devicePhotoStorage';
import { type PhotoStorage, StorageFullError } from '../services/photos/PhotoStorage';
import type { Printer } from '../services/printing/Printer';
import type { Services } from '../services/Services';
import type { Speech } from '../services/speech/Speech';
import { createAsyncStorageHuntStore } from '../services/storage/asyncStorageHuntStore';

const PHOTO_KEY_PREFIX = 'fake-photo:';
const SPEECH_MS_PER_CHARACTER = 30;

/**
 * The services of the browser preview. Query parameters are read once, because navigation drops
 * them: `billing=<outcome>`, `billingDelayMs=<number>`, `diskFull=1` and `voice=none`.
 * `fakeBilling.approvePendingPurchase()` and `fakeBilling.refundPurchase()` work in the console.
 */
export function createBrowserServices(): Services {
  const query = new URLSearchParams(window.location.search);
  const billingOptions: FakeBillingOptions = {
    outcome: FAKE_OUTCOMES.find((outcome) => outcome === query.get('billing')) ?? 'success',
    delayMs: Number(query.get('billingDelayMs')) || 0,
  };
  const billing = createFakeBilling(() => billingOptions);
  Object.assign(window, { fakeBilling: billing });

  return {
    huntStore: createAsyncStorageHuntStore(),
    billing,
    photoStorage: createFakePhotoStorage(query.get('diskFull') === '1'),
    speech: createFakeSpeech(query.get('voice') !== 'none'),
    printer: createFakePrinter(),
    openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  };
}

function createFakePhotoStorage(isDiskFull: boolean): PhotoStorage {
  const getPhotoUri = (fileName: string) => localStorage.getItem(PHOTO_KEY_PREFIX + fileName);

  function writePhoto(dataUri: string): string {
    if (isDiskFull) throw new StorageFullError();
    const fileName = createPhotoFileName();
    try {
      localStorage.setItem(PHOTO_KEY_PREFIX + fileName, dataUri);
    } catch {
      // The origin's quota of about 5 MB is exceeded.
      throw new StorageFullError();
    }
    return fileName;
  }

  return {
    async savePhoto(captureUri) {
      const image = await compressPhoto(captureUri, { base64: true });
      URL.revokeObjectURL(image.uri);
      return writePhoto(toDataUri(image));
    },
    async copyPhoto(fileName) {
      const dataUri = getPhotoUri(fileName);
      return dataUri === null ? createPhotoFileName() : writePhoto(dataUri);
    },
    deletePhoto: (fileName) => localStorage.removeItem(PHOTO_KEY_PREFIX + fileName),
    // A browser capture is a data URI, so it has no file.
    deleteCapture() {},
    listPhotos: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(PHOTO_KEY_PREFIX))
        .map((key) => key.slice(PHOTO_KEY_PREFIX.length)),
    getPhotoUri,
    hasFreeSpace: () => !isDiskFull,
  };
}

function createFakeSpeech(hasVoice: boolean): Speech {
  let resolveActiveSpeech: (() => void) | undefined;
  const stop = () => resolveActiveSpeech?.();

  return {
    findVoiceId: async () => (hasVoice ? 'fake-voice' : null),
    speak(text) {
      stop();
      console.log(`[speech] ${text}`);
      return new Promise((resolve) => {
        resolveActiveSpeech = resolve;
        setTimeout(resolve, text.length * SPEECH_MS_PER_CHARACTER);
      });
    },
    stop,
  };
}

/** The frame stays in the page until the next print, because the dialog reads from it. */
function createFakePrinter(): Printer {
  let previousFrame: HTMLIFrameElement | undefined;

  return {
    async printHunt(hunt) {
      const frame = document.createElement('iframe');
      frame.title = 'Print preview';
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      frame.srcdoc = buildPrintDocument(hunt);
      previousFrame?.remove();
      previousFrame = frame;

      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.print();
    },
  };
}
