import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Colors } from '@/constants/colors';

interface OverlayProps {
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and a tap outside the content. */
  onClose(): void;
  children: ReactNode;
}

/** The modal layer and scrim under a sheet or a dialog. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { x, y, width, height } = useSafeAreaFrame();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['landscape', 'portrait']}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.frame, { left: x, top: y, width, height }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: Colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
