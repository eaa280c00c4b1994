import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { ImportKind, ImportPreview, ImportResult } from '@/generated/api';
import { describeError, toAppError } from '@/lib/api/errors';
import { applyImport, type ImportRequest, previewImport } from '@/state/imports';
import { useApi, useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

/** Any file can be picked, so that a wrong kind gets an explanation and is not just greyed out. */
const PICKABLE_TYPES = ['*/*'];
/** The center's records have changed since the preview, so it must be shown again. */
const OUTDATED_CODES = ['import_preview_outdated', 'import_has_problems'];

export interface ImportFlow {
  kind: ImportKind;
  /** Its `variables` are the chosen file and default material. */
  previewing: UseMutationResult<ImportPreview, Error, ImportRequest>;
  applying: UseMutationResult<ImportResult, Error, [ImportRequest, ImportPreview]>;
  uploadFraction: number;
  isBusy: boolean;
  changeKind(kind: ImportKind): void;
  pickFile(): void;
  changeDefaultMaterial(materialId: string): void;
  applyPreview(): void;
}

export function useImport(initialKind: ImportKind): ImportFlow {
  const { files } = useDevice();
  const [kind, setKind] = useState(initialKind);
  const [uploadFraction, setUploadFraction] = useState(0);
  const context = { api: useApi(), files, onProgress: setUploadFraction };
  const previewing = useMutation({
    mutationFn: (request: ImportRequest) => previewImport(request, context),
  });
  const applying = useServerMutation(([request, preview]: [ImportRequest, ImportPreview]) =>
    applyImport(request, preview, context),
  );
  const request = previewing.variables;

  function startPreview(nextRequest: ImportRequest): void {
    applying.reset();
    previewing.mutate(nextRequest);
  }

  function changeKind(nextKind: ImportKind): void {
    setKind(nextKind);
    // A file that was picked under the wrong kind is read again, but not one that is imported.
    if (request && !applying.isSuccess) startPreview({ ...request, kind: nextKind });
    else previewing.reset();
    applying.reset();
  }

  async function pickFile(): Promise<void> {
    const file = await files.pickFile(PICKABLE_TYPES);
    if (file) startPreview({ kind, file, defaultMaterialId: request?.defaultMaterialId });
  }

  function applyPreview(): void {
    if (!request || !previewing.data) return;
    applying.mutate([request, previewing.data], {
      onError(error) {
        if (OUTDATED_CODES.includes(toAppError(error).code)) previewing.mutate(request);
      },
    });
  }

  return {
    kind,
    previewing,
    applying,
    uploadFraction,
    isBusy: previewing.isPending || applying.isPending,
    changeKind,
    pickFile: () => void pickFile().catch((error: unknown) => showToast(describeError(error))),
    changeDefaultMaterial: (defaultMaterialId) =>
      request && startPreview({ ...request, defaultMaterialId }),
    applyPreview,
  };
}
