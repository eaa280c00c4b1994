import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type PackList, usePackList } from '@/components/scanning/usePackList';
import type { ScanMessage } from '@/components/scanning/useScanFeedback';
import { signedHandoverSchema } from '@/components/signature/handoverSchema';
import { buildSignatureDataUri } from '@/components/signature/strokes';
import {
  type HandoverForm,
  type HandoverInput,
  useHandoverForm,
} from '@/components/signature/useHandoverForm';
import { formatBarcode } from '@/domain/barcodes';
import { findOlderStock } from '@/domain/stock';
import type { PackRead } from '@/generated/api';
import type { Delivery } from '@/lib/documents/deliveryNote';
import { useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useQueueMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';
import { useCollection, useDepartmentName } from '@/state/workingSet';

interface DispatchStation {
  list: PackList;
  handover: HandoverForm;
  /** Its data is the delivery that was last saved. */
  mutation: UseMutationResult<Delivery, Error, HandoverInput>;
  findOtherOwner(pack: PackRead): string | undefined;
  submitDispatch(): void;
}

export function useDispatch(): DispatchStation {
  const { t } = useTranslation();
  const { engine, user } = useSession();
  const formatter = useFormatter();
  const departments = useCollection('departments');
  const getDepartmentName = useDepartmentName();
  const handover = useHandoverForm('dispatchForm', signedHandoverSchema);
  const { form } = handover;

  /** Returns the name of the pack's owner if that is not the chosen department. */
  function findOtherOwner(pack: PackRead): string | undefined {
    const deptId = form.getValues('deptId');
    const isForeign = deptId && pack.ownerDeptId && pack.ownerDeptId !== deptId;
    return isForeign ? getDepartmentName(pack.ownerDeptId) : undefined;
  }

  function findRefusal(pack: PackRead): ScanMessage | null {
    const owner = findOtherOwner(pack);
    if (!owner || !departments.get(pack.ownerDeptId ?? '')?.isExternalClient) return null;
    return {
      title: t('dispatch.wrongClient', { owner }),
      message: list.describePack(pack, t('dispatch.wrongClientHint')),
    };
  }

  function findWarning(pack: PackRead): ScanMessage | null {
    const owner = findOtherOwner(pack);
    if (owner) {
      return {
        title: t('dispatch.otherOwnerAdded', { owner }),
        message: list.describePack(pack, t('dispatch.otherOwnerHint')),
      };
    }
    const olderPack = findOlderStock(pack, list.waitingPacks);
    if (!olderPack?.expiresAt) return null;
    const values = {
      name: pack.name,
      barcode: formatBarcode(olderPack.barcode),
      date: formatter.formatDate(olderPack.expiresAt),
    };
    return { title: t('dispatch.olderStock'), message: t('dispatch.olderStockHint', values) };
  }

  const list: PackList = usePackList({
    station: 'dispatch',
    findRefusal,
    findWarning,
    onAdd(pack) {
      if (!form.getValues('deptId') && pack.ownerDeptId)
        handover.selectDepartment(pack.ownerDeptId);
    },
  });

  const mutation = useQueueMutation(
    async ({ deptId, counterpartName, strokes }: HandoverInput, recorder) => {
      const { packs } = list;
      const signature = await handover.captureSignature();
      await recorder.recordEvents(
        packs.map(({ barcode }) => ({
          type: 'dispatched',
          barcode,
          deptId,
          counterpartName,
          signatureMediaId: signature.id,
        })),
        [signature],
      );
      list.removePacks(packs);
      handover.resetForm();
      return {
        departmentName: getDepartmentName(deptId),
        senderName: user.displayName,
        receiverName: counterpartName,
        signatureDataUri: buildSignatureDataUri(strokes),
        time: engine.clock.getCurrentTime(),
        packs,
      };
    },
  );

  const submitDispatch = form.handleSubmit(
    (values) => list.validatePacks() && mutation.mutate(values),
    () => showToast(t('collect.completeHandover')),
  );

  return { list, handover, mutation, findOtherOwner, submitDispatch };
}
