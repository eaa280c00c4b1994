import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { hideToast, useToastStore } from '@/state/toast';
import { radius } from '@/theme/tokens';

import { Text } from '../controls/Text';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.key}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={hideToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <Text variant="smallStrong" color="onStrip">
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // It floats above the pinned main action, and lets taps through.
  wrapper: { bottom: 84, alignItems: 'center', pointerEvents: 'none' },
  toast: { width: '90%', maxWidth: 440, borderRadius: radius.control, pointerEvents: 'none' },
});
