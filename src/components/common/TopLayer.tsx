import { memo, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Android's back button, VoiceOver's scrub or the Escape key. */
  onEscape(): void;
  children: ReactNode;
}

/**
 * Draws over the whole app. On iOS a `Modal` is a view controller, and one that
 * is closing stops the next from opening, be it a sheet, a screen or the share
 * sheet. A window overlay is a plain view, so they can follow each other freely.
 */
function TopLayer({ label, onEscape, children }: Props) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View
        role="dialog"
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onEscape}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onEscape}
    >
      {children}
    </Modal>
  );
}

export default memo(TopLayer);
