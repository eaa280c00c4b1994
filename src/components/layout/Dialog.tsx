import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { spacing } from '@/theme/tokens';

import { CardHeader, useCardStyle } from './Card';
import { Stack } from './Stack';
import { IconButton } from '../controls/Button';
import { useFocusClaim } from '../controls/focusClaims';

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** The actions, pinned below the content. */
  footer?: ReactNode;
  /** Leaves scrolling and padding to the children. */
  isFlush?: boolean;
  /** A tap outside or Android's Back does not close it, so typed text cannot be lost that way. */
  isForm?: boolean;
}

/** Open while it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
  footer,
  isFlush,
  isForm,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const cardStyle = useCardStyle();
  useFocusClaim(true);
  return (
    <Portal>
      <Modal
        visible
        dismissable={!isForm}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.wrapper}
        contentContainerStyle={[cardStyle, styles.card]}
      >
        <View role="dialog" aria-label={title} style={styles.content}>
          <CardHeader
            title={title}
            action={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          />
          {isFlush ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          )}
          {footer ? (
            <Stack gap="sm" style={[styles.footer, isFlush && styles.flushFooter]}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { padding: spacing.lg, alignItems: 'center' },
  card: { width: '100%', maxWidth: 540, maxHeight: '100%' },
  content: { flexShrink: 1 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  flushFooter: { paddingTop: spacing.md },
});
