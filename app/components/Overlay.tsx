import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope, type ColorScheme } from '@/theme';

interface OverlayProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  scheme?: ColorScheme;
  children: ReactNode;
}

/**
 * A transparent full-screen Modal, shown while mounted. It has no native transition, because iOS
 * refuses to present a modal while another is animating out.
 */
export function Overlay({ onClose, scheme, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView style={{ flex: 1 }} onAccessibilityEscape={onClose}>
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
