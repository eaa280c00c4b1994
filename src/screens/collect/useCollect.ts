import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PackList, usePackList } from '@/components/scanning/usePackList';
import type { ScanMessage } from '@/components/scanning/useScanFeedback';
import {
  type HandoverForm,
  type HandoverInput,
  useHandoverForm,
} from '@/components/signature/useHandoverForm';
import { useDevice } from '@/device/DeviceContext';
import type { ScanRefusal } from '@/domain/scanChecks';
import type { PackRead } from '@/generated/api';
import type { EventDraft } from '@/lib/sync/entries';
import { useSession } from '@/security/useSession';
import { type Draft, useDraft } from '@/state/drafts';
import { useLabelPrinter } from '@/state/labels';
import { useQueueMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';
import { useCollection, useDepartmentName } from '@/state/workingSet';

import { CENTER_STORE, collectSchema } from './collectSchema';
import { type UnlabelledSets, useUnlabelledSets } from './useUnlabelledSets';

type CollectDialog = { kind: 'templates' } | { kind: 'cameBackUsed'; pack: PackRead };

interface CollectStation {
  list: PackList;
  unlabelled: UnlabelledSets;
  handover: HandoverForm;
  printsTickets: Draft<boolean>;
  dialog: CollectDialog | null;
  setDialog(dialog: CollectDialog | null): void;
  mutation: UseMutationResult<void, Error, HandoverInput>;
  submitCollection(): void;
}

interface CollectedSet {
  templateRevisionId: string;
  previousBarcode?: string;
}

export function useCollect(): CollectStation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useDevice();
  const { engine } = useSession();
  const templates = useCollection('templates');
  const getDepartmentName = useDepartmentName();
  const { printRoutingTickets } = useLabelPrinter();
  const handover = useHandoverForm('collectForm', collectSchema);
  const unlabelled = useUnlabelledSets();
  const printsTickets = useDraft('collectPrintsTickets', false);
  const [dialog, setDialog] = useState<CollectDialog | null>(null);
  const getDeptId = () => handover.form.getValues('deptId');

  function describeLocation(
    pack: PackRead,
    titleKey: 'notInStore' | 'otherDepartment',
  ): ScanMessage {
    const title = t(`collect.${titleKey}`, { department: getDepartmentName(pack.deptId) });
    return { title, message: list.describePack(pack, t(`collect.${titleKey}Hint`)) };
  }

  function extendRefusal({ problem, pack }: ScanRefusal): ScanMessage | null {
    if (problem === 'unknown' || problem === 'foreign_code') {
      return {
        action: { label: t('collect.chooseSet'), onPress: () => setDialog({ kind: 'templates' }) },
      };
    }
    if (problem !== 'state' || pack.status !== 'sterile') return null;
    return {
      action: {
        label: t('collect.cameBackUsed'),
        onPress: () => setDialog({ kind: 'cameBackUsed', pack }),
      },
    };
  }

  const list: PackList = usePackList({
    station: 'collect',
    extendRefusal,
    findRefusal: (pack) =>
      pack.deptId && getDeptId() === CENTER_STORE ? describeLocation(pack, 'notInStore') : null,
    findWarning: (pack) =>
      pack.deptId && getDeptId() && pack.deptId !== getDeptId()
        ? describeLocation(pack, 'otherDepartment')
        : null,
    onAdd(pack) {
      // A recalled pack with no recorded dispatch may be in the store or on a ward.
      const deptId = pack.deptId ?? (pack.status === 'expired' ? CENTER_STORE : null);
      if (deptId && !getDeptId()) handover.selectDepartment(deptId);
    },
  });

  function listCollectedSets(): CollectedSet[] {
    return [
      ...list.packs.map((pack) => ({
        templateRevisionId: templates.get(pack.templateId)?.revisionId ?? pack.templateRevisionId,
        previousBarcode: pack.barcode,
      })),
      ...unlabelled.lines.flatMap(({ template, quantity }) =>
        Array.from({ length: quantity }, () => ({ templateRevisionId: template.revisionId })),
      ),
    ];
  }

  const mutation = useQueueMutation(
    async ({ deptId, counterpartName }: HandoverInput, recorder) => {
      const sets = listCollectedSets();
      const signature = deptId === CENTER_STORE ? null : await handover.captureSignature();
      const barcodes = await engine.barcodes.allocateBarcodes(sets.length);
      const events = sets.map(({ templateRevisionId, previousBarcode }, index): EventDraft => ({
        type: 'collected',
        barcode: barcodes[index] as string,
        newPack: { id: createUuid(), templateRevisionId },
        previousBarcode,
        ...(signature && { deptId, counterpartName, signatureMediaId: signature.id }),
      }));
      await recorder.recordEvents(events, signature ? [signature] : []);
      if (printsTickets.value && unlabelled.setCount > 0) {
        printRoutingTickets(barcodes.slice(list.packs.length));
      }
      list.removePacks(list.packs);
      unlabelled.clearSets();
      handover.resetForm();
      showToast(t('collect.saved', { count: sets.length }));
      navigation.goBack();
    },
  );

  const submitCollection = handover.form.handleSubmit(
    (values) => {
      if (values.deptId === CENTER_STORE && unlabelled.setCount > 0) {
        handover.form.setError('deptId', { message: t('collect.unlabelledNeedDepartment') });
      } else if (list.validatePacks()) {
        mutation.mutate(values);
      }
    },
    () => showToast(t('collect.completeHandover')),
  );

  return {
    list,
    unlabelled,
    handover,
    printsTickets,
    dialog,
    setDialog,
    mutation,
    submitCollection,
  };
}
