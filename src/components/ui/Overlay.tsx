import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';

import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The native modal window under sheets and dialogs. It holds screen reader focus and handles Android's back button. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
