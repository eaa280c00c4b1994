import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { FeedbackBanner, type FeedbackBannerProps } from './FeedbackBanner';
import { CameraDebouncer } from './scanInput';
import { useScanInput } from './useScanInput';
import { BareInput } from '../controls/BareInput';
import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Banner } from '../feedback/Banner';
import { Stack } from '../layout/Stack';

interface ScanFieldProps extends FeedbackBannerProps {
  placeholder?: string;
  /** Receives each code as it was scanned or typed. */
  onScan(code: string): void;
  /** Opens the full keyboard for typing, in place of the one for digits. */
  acceptsText?: boolean;
}

/** Takes codes from a hardware scanner, the camera or the keyboard, and keeps the screen on. */
export function ScanField({
  placeholder,
  onScan,
  acceptsText,
  ...banner
}: ScanFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const device = useDevice();
  const isScreenFocused = useIsFocused();
  const { inputProps, hasFocus, isTyping, toggleTyping } = useScanInput(onScan);
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'denied'>('closed');
  const [debouncer] = useState(() => new CameraDebouncer());
  const isCameraOpen = cameraState === 'open';

  useEffect(
    () => (isScreenFocused ? device.keepScreenAwake() : undefined),
    [device, isScreenFocused],
  );

  async function toggleCamera(): Promise<void> {
    if (isCameraOpen) return setCameraState('closed');
    setCameraState((await device.permissions.requestPermission('camera')) ? 'open' : 'denied');
  }

  return (
    <Stack gap="md">
      <View
        style={[
          styles.field,
          {
            backgroundColor: colors.card,
            borderColor: hasFocus ? colors.selection : colors.border,
          },
        ]}
      >
        <Icon name="barcode-scan" size={26} color="selection" />
        <BareInput
          aria-label={t('scan.field')}
          placeholder={placeholder ?? t('scan.prompt')}
          keyboardType={acceptsText ? 'default' : 'numbers-and-punctuation'}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon={isTyping ? 'keyboard-off-outline' : 'keyboard-outline'}
          label={t('scan.typeCode')}
          onPress={toggleTyping}
        />
        <IconButton
          icon={isCameraOpen ? 'camera-off-outline' : 'camera-outline'}
          label={t(isCameraOpen ? 'scan.closeCamera' : 'scan.useCamera')}
          color="link"
          onPress={toggleCamera}
          style={{ backgroundColor: tones.blue.fill }}
        />
      </View>
      {isCameraOpen && isScreenFocused && (
        <device.camera.BarcodeView
          onCode={(code) => debouncer.isNewScan(code, Date.now()) && onScan(code)}
          style={styles.camera}
        />
      )}
      {cameraState === 'denied' && (
        <Banner
          tone="amber"
          title={t('scan.cameraDenied')}
          message={t('scan.cameraDeniedHint')}
          action={{ label: t('scan.openSettings'), onPress: device.permissions.openSettings }}
        />
      )}
      <FeedbackBanner {...banner} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  input: { marginLeft: spacing.md },
  camera: { height: 160, borderRadius: radius.card, overflow: 'hidden' },
});
