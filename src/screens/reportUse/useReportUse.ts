import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { stripSymbologyPrefix } from '@/domain/barcodes';
import { useDraft } from '@/state/drafts';
import { useQueueMutation } from '@/state/mutations';
import { useToday } from '@/state/time';
import { showToast } from '@/state/toast';
import { usePacks } from '@/state/workingSet';

import { buildReportUseSchema, containsPackCode, type UseFields } from './reportUseSchema';
import { type UsedPacks, useUsedPacks } from './useUsedPacks';

export interface ReportUse {
  packs: UsedPacks;
  control: Control<UseFields>;
  hasPatient: boolean;
  /** While it is set, the next scan is the patient's record number. */
  isScanningPatient: boolean;
  toggleScanningPatient(): void;
  scanCode(code: string): void;
  save: UseMutationResult<void, Error, UseFields>;
  submitReport(): void;
}

/** The packs and the theatre are drafts. The patient reference is held in memory alone. */
export function useReportUse(): ReportUse {
  const { t } = useTranslation();
  const packIndex = usePacks();
  const today = useToday();
  const lastTheatre = useDraft('useTheatre', '');
  const [isScanningPatient, setIsScanningPatient] = useState(false);
  const form = useForm<UseFields>({
    resolver: zodResolver(buildReportUseSchema(packIndex, today)),
    // An untouched date follows the clock, so that a screen left open overnight reports today.
    values: { patientRef: '', procedureDate: today, theatre: lastTheatre.value },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const packs = useUsedPacks(setPatient);

  function setPatient(code: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('patientRef', stripSymbologyPrefix(code), options);
    setIsScanningPatient(false);
    packs.list.showFeedback('accepted', {
      title: t('reportUse.patientScanned'),
      message: t('reportUse.patientScannedHint'),
    });
  }

  const save = useQueueMutation(async (fields: UseFields, recorder) => {
    const { barcodes } = packs;
    await recorder.recordEvents(barcodes.map((barcode) => ({ type: 'used', barcode, ...fields })));
    packs.removeSavedPacks();
    lastTheatre.setValue(fields.theatre);
    form.reset({ ...fields, patientRef: '', procedureDate: today }, { keepDirtyValues: false });
    showToast(t('reportUse.saved', { count: barcodes.length }));
  });

  return {
    packs,
    control: form.control,
    hasPatient: dirtyFields.patientRef === true,
    isScanningPatient,
    toggleScanningPatient: () => setIsScanningPatient(!isScanningPatient),
    scanCode(code) {
      if (isScanningPatient && !containsPackCode(code, packIndex)) setPatient(code);
      else packs.scanCode(code);
    },
    save,
    submitReport: form.handleSubmit((fields) => {
      if (packs.validatePacks()) save.mutate(fields);
    }),
  };
}
