import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { layout } from '../../theme';

interface OverlayHostProps {
  overlay?: ReactNode;
  children: ReactNode;
}

/** Draws `overlay` above `children`, which stay mounted but hidden from screen readers. */
export function OverlayHost({ overlay, children }: OverlayHostProps) {
  return (
    <View style={layout.fill}>
      <View aria-hidden={Boolean(overlay)} collapsable={false} style={layout.fill}>
        {children}
      </View>
      {overlay}
    </View>
  );
}

interface OverlayProps {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An in-screen modal layer. iOS cannot present a native modal while another one is closing. */
export function Overlay({ label, onClose, style, children }: OverlayProps) {
  useHardwareBack(onClose);
  useAnnouncement(label);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      collapsable={false}
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, style]}
    >
      {children}
    </View>
  );
}
