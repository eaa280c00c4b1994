import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors, fixedColors } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/tokens';

import { IconButton } from '../controls/Button';
import { useFocusClaim } from '../controls/focusClaims';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';

interface MediaOverlayProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** The full-screen frame of the camera, the recorder and the viewer. It is dark in both themes. */
export function MediaOverlay({ title, onClose, children }: MediaOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  useFocusClaim(true);
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={[styles.overlay, padding]}>
        <Row style={styles.header}>
          <Text variant="heading" role="heading" color="onStrip" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" color="onStrip" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </View>
    </Modal>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isRecordButton?: boolean;
  isDisabled?: boolean;
}

/** The overlay's main control: shutter, record, stop or play. */
export function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, onPress, isRecordButton, isDisabled } = props;
  const backgroundColor = isRecordButton ? fixedColors.badge : fixedColors.brand;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon name={icon} size={32} color="onStrip" />
      </View>
      <Text variant="smallStrong" color="onStrip">
        {label}
      </Text>
    </Touchable>
  );
}

export const overlayStyles = StyleSheet.create({
  stage: { flex: 1 },
  centeredStage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  controls: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: darkColors.rail },
  header: { paddingLeft: spacing.lg, padding: spacing.sm },
  title: { flex: 1 },
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  circle: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: fixedColors.white,
    borderRadius: radius.pill,
  },
});
