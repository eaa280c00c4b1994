import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import type { Attachment } from '@/lib/sync/entries';

export interface SignatureCapture {
  canvasRef: RefObject<View | null>;
  captureSignature(): Promise<Attachment>;
}

export function useSignatureCapture(): SignatureCapture {
  const device = useDevice();
  const canvasRef = useRef<View>(null);

  async function captureSignature(): Promise<Attachment> {
    if (!canvasRef.current) throw new Error('canvasRef is not attached to a SignaturePad');
    const file = await device.files.captureView(canvasRef.current);
    return { id: device.createUuid(), kind: 'signature', file };
  }

  return { canvasRef, captureSignature };
}
