import { AccessibilityInfo } from 'react-native';

import { screen } from './app';

const SPOKEN_PROP_NAMES = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'alt'];

/** Returns the messages sent to the screen reader since mocks were last cleared. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([message]) => message);
}

/** Returns every rendered string and label, including those hidden from screen readers. */
export function getRenderedText() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap((node) => [...node.children, ...SPOKEN_PROP_NAMES.map((name) => node.props[name])])
    .filter((value) => typeof value === 'string')
    .join('\n');
}
