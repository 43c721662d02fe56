import * as ReactNative from 'react-native';

/** Slightly shorter than the long press that starts a drag. */
const LONG_PRESS_MS = 450;

/** react-native-dialog calls `PlatformColor` for native styles, which the browser never applies. */
function addPlatformColor() {
  Object.assign(ReactNative, { PlatformColor: () => undefined });
}

/** The Escape key stands in for Android's back button. */
function mapEscapeToHardwareBack() {
  let handlers: (() => unknown)[] = [];
  function addEventListener(_eventName: string, handler: () => unknown) {
    handlers = [handler, ...handlers];
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  }
  Object.assign(ReactNative.BackHandler, { addEventListener });
  window.addEventListener('keydown', (event) => {
    if (event.key === 'Escape') handlers.some((handler) => handler());
  });
}

/** A touch that moves after a long press drags a card and must not scroll the page. */
function preventScrollAfterLongPress() {
  let stationarySinceMs = Infinity;
  window.addEventListener('touchstart', (event) => (stationarySinceMs = event.timeStamp));
  window.addEventListener(
    'touchmove',
    (event) => {
      if (event.timeStamp - stationarySinceMs >= LONG_PRESS_MS) event.preventDefault();
      else stationarySinceMs = Infinity;
    },
    { passive: false },
  );
}

/** Browsers reject playback before the first gesture, and when `pause` interrupts loading. */
function ignorePlaybackRejections() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playWithoutRejection() {
    return play.call(this).catch(() => {});
  };
}

/** As on a phone, fields draw their own focus border and text can shrink below its longest word. */
function addNativeLayoutStyles() {
  const style = document.createElement('style');
  style.textContent = 'input, textarea { outline: none; } :where([dir="auto"]) { min-width: 0; }';
  document.head.append(style);
}

/** Supplies what a phone has and the browser preview lacks. */
export function installBrowserShims(): void {
  addPlatformColor();
  mapEscapeToHardwareBack();
  preventScrollAfterLongPress();
  ignorePlaybackRejections();
  addNativeLayoutStyles();
}
