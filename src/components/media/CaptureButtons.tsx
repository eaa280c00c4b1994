import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import { LIMITS } from '@/generated/rules';
import type { Attachment } from '@/lib/sync/entries';
import { spacing } from '@/theme/tokens';

import { AudioOverlay, CameraOverlay } from './CaptureOverlays';
import { MEDIA_ICONS } from './mediaAppearance';
import type { CapturedFile } from './useCapture';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { Row, Stack } from '../layout/Stack';

export type CaptureKind = Exclude<Attachment['kind'], 'signature'>;

type CaptureState =
  | { step: 'idle' | 'too_large' }
  | { step: 'denied'; permission: 'camera' | 'microphone' }
  | { step: 'capturing'; kind: CaptureKind; isMuted: boolean };

const ALL_KINDS: readonly CaptureKind[] = ['photo', 'video', 'audio'];

interface CaptureButtonsProps {
  kinds?: readonly CaptureKind[];
  isDisabled?: boolean;
  onCapture(attachment: Attachment): void;
}

/** Asks for the permission, then opens the camera or the recorder. A refusal blocks nothing else. */
export function CaptureButtons(props: CaptureButtonsProps): ReactElement {
  const { kinds = ALL_KINDS, isDisabled, onCapture } = props;
  const { t } = useTranslation();
  const { permissions, createUuid } = useDevice();
  const [state, setState] = useState<CaptureState>({ step: 'idle' });

  async function openCapture(kind: CaptureKind): Promise<void> {
    Keyboard.dismiss();
    const permission = kind === 'audio' ? 'microphone' : 'camera';
    if (!(await permissions.requestPermission(permission))) {
      return setState({ step: 'denied', permission });
    }
    const isMuted = kind === 'video' && !(await permissions.requestPermission('microphone'));
    setState({ step: 'capturing', kind, isMuted });
  }

  function finishCapture(kind: CaptureKind, file: CapturedFile): void {
    if (file.sizeBytes > LIMITS.maxMediaBytes) return setState({ step: 'too_large' });
    setState({ step: 'idle' });
    const duration = 'durationSec' in file && { durationSec: file.durationSec };
    onCapture({ id: createUuid(), kind, file, ...duration });
  }

  function renderOverlay(kind: CaptureKind, isMuted: boolean): ReactElement {
    const handlers = {
      onCapture: (file: CapturedFile) => finishCapture(kind, file),
      onClose: () => setState({ step: 'idle' }),
    };
    if (kind === 'audio') return <AudioOverlay {...handlers} />;
    return <CameraOverlay mode={kind} isMuted={isMuted} {...handlers} />;
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" isWrapping>
        {kinds.map((kind) => (
          <Button
            key={kind}
            icon={MEDIA_ICONS[kind]}
            label={t(`media.kind.${kind}`)}
            isDisabled={isDisabled}
            onPress={() => openCapture(kind)}
            style={styles.button}
          />
        ))}
      </Row>
      {state.step === 'denied' && (
        <>
          <Banner
            tone="amber"
            title={t(`media.denied.${state.permission}.title`)}
            message={t(`media.denied.${state.permission}.message`)}
          />
          <Button
            icon="cog-outline"
            label={t('media.openSettings')}
            onPress={permissions.openSettings}
          />
        </>
      )}
      {state.step === 'too_large' && (
        <Banner tone="red" message={t('media.errors.media_too_large')} />
      )}
      {state.step === 'capturing' && renderOverlay(state.kind, state.isMuted)}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
