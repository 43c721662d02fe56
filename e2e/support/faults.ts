import { PHOTO_KEY_PREFIX } from './storage';

/** The shortest timeout that ends a transient state: the found animation's. */
const MIN_SUSPENDED_DELAY_MS = 2000;

/** Keeps toasts, the found animation and busy states on screen: later long timeouts never fire. */
export async function suspendLongTimeouts(page) {
  await page.evaluate((minDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs, ...args) =>
      delayMs >= minDelayMs ? 0 : setTimeout(handler, delayMs, ...args);
  }, MIN_SUSPENDED_DELAY_MS);
}

export async function failStorageWrites(page) {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full.', 'QuotaExceededError');
    };
  });
}

/** Call it before the page loads. */
export async function failStorageReads(page) {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new DOMException('The storage is unreadable.', 'UnknownError');
    };
  });
}

/** Granting an empty list denies every permission. */
export async function denyCamera(page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

/** Call it before the page loads. The permission query never answers. */
export async function suspendPermissionQuery(page) {
  await page.addInitScript(() => {
    navigator.permissions.query = () => new Promise(() => {});
  });
}

/** Call it before the page loads. The permission prompt stays unanswered. */
export async function suspendCameraPrompt(page) {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.mediaDevices.getUserMedia = () => new Promise(() => {});
  });
}

/** Call it before the page loads. */
export async function failCamera(page) {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('The camera is in use.', 'NotReadableError'));
  });
}

/** The image manipulator's JPEG encoding never finishes. */
export async function suspendPhotoEncoding(page) {
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {};
  });
}

/** Sends the app to the background, advances the clock by `durationMs`, and returns. */
export async function simulateBackground(page, durationMs) {
  await page.evaluate((offsetMs) => {
    function setVisibility(value) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
    setVisibility('hidden');
    const { now } = Date;
    Date.now = () => now() + offsetMs;
    setVisibility('visible');
  }, durationMs);
}

/** Call it before the page loads. Rendering a photo then throws, which reaches the error screen. */
export async function failPhotoReads(page) {
  await page.addInitScript((photoKeyPrefix) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemExceptPhotos(key) {
      if (key.startsWith(photoKeyPrefix)) throw new Error(`Reading key "${key}" failed.`);
      return getItem.call(this, key);
    };
  }, PHOTO_KEY_PREFIX);
}

export async function failPhotoEncoding(page) {
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = () => {
      throw new Error('JPEG encoding failed.');
    };
  });
}

/** The fake printer then cannot attach its frame. */
export async function failPrinting(page) {
  await page.evaluate(() => {
    document.body.append = () => {
      throw new Error('The print frame is unavailable.');
    };
  });
}

/** The fake printer's frame then never loads. */
export async function suspendPrinting(page) {
  await page.evaluate(() => {
    document.body.append = () => {};
  });
}
