import type { AudioPlayback, AudioRecorder, AudioService, RemoteFile } from '@/device/types';
import { useEffect, useMemo, useRef, useState } from 'react';

import { recordStream, stopStream } from './mediaStreams';
import { usePlayableUri } from './usePlayableUri';

function useRecorder(): AudioRecorder {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return useMemo(
    () => ({
      async recordAudio(maxDurationSec) {
        const controller = new AbortController();
        controllerRef.current = controller;
        const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
        try {
          return await recordStream(stream, 'audio', maxDurationSec, controller.signal);
        } finally {
          stopStream(stream);
        }
      },
      stopRecording: () => controllerRef.current?.abort(),
    }),
    [],
  );
}

function usePlayback(source: RemoteFile): AudioPlayback {
  const playableUri = usePlayableUri(source);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);
  const elementRef = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    const element = new Audio(playableUri);
    element.ontimeupdate = () => setPositionSec(element.currentTime);
    element.onended = () => setIsPlaying(false);
    elementRef.current = element;
    return () => element.pause();
  }, [playableUri]);

  useEffect(() => {
    if (isPlaying && playableUri) elementRef.current?.play().catch(() => setIsPlaying(false));
    else elementRef.current?.pause();
  }, [isPlaying, playableUri]);

  return { isPlaying, positionSec, togglePlayback: () => setIsPlaying(!isPlaying) };
}

export const audio: AudioService = { useRecorder, usePlayback };
