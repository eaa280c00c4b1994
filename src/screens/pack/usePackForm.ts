import type { UseMutationResult } from '@tanstack/react-query';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '@/device/DeviceContext';
import { allowText, requireChoice, requireInteger } from '@/domain/fields';
import { LIMITS } from '@/generated/rules';
import type { EventDraft } from '@/lib/sync/entries';
import { useSession } from '@/security/useSession';
import { useDraftForm } from '@/state/drafts';
import { useLabelPrinter } from '@/state/labels';
import { useQueueMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

import type { PackBench } from './usePackBench';

export const MAX_NEW_PACKS = 99;
/** Stands for the center itself in the owner field. */
export const CENTER_OWNER = 'center';

const newPackCountField = requireInteger(1, MAX_NEW_PACKS);
const packSchema = z.object({
  /** Empty for the template's own material. */
  materialId: z.string(),
  packerId: requireChoice(),
  checkerId: requireChoice(),
  ownerId: z.string(),
  newPackCount: z.string(),
  note: allowText(LIMITS.maxNoteLength),
});

type PackInput = z.input<typeof packSchema>;
type PackValues = z.output<typeof packSchema>;

export interface PackForm {
  form: UseFormReturn<PackInput, unknown, PackValues>;
  materialId: string;
  packCount: number;
  packCountError: string | undefined;
  mutation: UseMutationResult<void, Error, PackValues>;
  /** Forgets the values that belong to one set. The packer and checker stay. */
  clearSetValues(): void;
  submitPacks(): void;
}

export function usePackForm(bench: PackBench): PackForm {
  const { t } = useTranslation();
  const { createUuid } = useDevice();
  const { engine, user } = useSession();
  const { printLabels } = useLabelPrinter();
  const setValues = { materialId: '', ownerId: CENTER_OWNER, newPackCount: '1', note: '' };
  const form = useDraftForm('packForm', packSchema, {
    ...setValues,
    packerId: user.userId,
    checkerId: '',
  });
  const [chosenMaterialId, newPackCountText] = useWatch({
    control: form.control,
    name: ['materialId', 'newPackCount'],
  });
  const { scanner, sheet, source, revisionId } = bench;
  const materialId = chosenMaterialId || (bench.template?.packingMaterialId ?? '');
  const newPackCount = newPackCountField.safeParse(newPackCountText);
  const packCount = source === 'new' ? (newPackCount.data ?? 0) : bench.barcodes.length;
  const clearSetValues = () => form.reset({ ...form.getValues(), ...setValues });

  const mutation = useQueueMutation(
    async ({ packerId, checkerId, ownerId, note }: PackValues, recorder) => {
      const barcodes =
        source === 'new' ? await engine.barcodes.allocateBarcodes(packCount) : bench.barcodes;
      const events = barcodes.map((barcode): EventDraft => ({
        type: 'packed',
        barcode,
        materialId,
        packerId,
        checkerId,
        ...(sheet.differences.length > 0 && { differences: sheet.differences, note }),
        ...(source === 'new' && {
          newPack: { id: createUuid(), templateRevisionId: revisionId },
          deptId: ownerId === CENTER_OWNER ? null : ownerId,
        }),
      }));
      await recorder.recordEvents(events);
      bench.clearBench();
      clearSetValues();
      scanner.showFeedback('accepted', {
        title: t('pack.saved', { count: barcodes.length, name: bench.revision?.name }),
        action: { label: t('pack.printAgain'), onPress: () => printLabels(barcodes) },
      });
      printLabels(barcodes);
    },
  );

  function savePacks(values: PackValues): void {
    const refusal = bench.barcodes
      .map((barcode) => scanner.checkCode('pack', barcode))
      .find((result) => result.problem !== null);
    if (refusal) {
      bench.removePack(refusal.barcode);
      scanner.showFeedback('refused', scanner.describeRefusal(refusal));
    } else if (sheet.differences.length > 0 && !values.note) {
      form.setError('note', { message: t('pack.noteRequired') });
      showToast(t('pack.noteRequired'));
    } else {
      mutation.mutate(values);
    }
  }

  return {
    form,
    materialId,
    packCount,
    packCountError: newPackCount.error?.issues[0]?.message,
    mutation,
    clearSetValues,
    submitPacks: form.handleSubmit(savePacks, () => showToast(t('pack.chooseChecker'))),
  };
}
