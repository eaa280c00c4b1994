import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveEffect } from '@/components/forms/useSaveEffect';
import type { RouteParams } from '@/config/routes';
import { requireChoice, requireText } from '@/domain/fields';
import { canRecallPack } from '@/domain/issues';
import type { IssueType } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import type { Attachment } from '@/lib/sync/entries';
import { useQueueMutation } from '@/state/mutations';
import { useSyncSummary } from '@/state/syncStatus';
import { usePacks } from '@/state/workingSet';

import { type LinkedPacks, useLinkedPacks } from './useLinkedPacks';

const STERILITY_TYPES: readonly string[] = ['wet_pack', 'damaged', 'contamination'];

const schema = z.object({
  type: requireChoice<IssueType>(),
  description: requireText(LIMITS.maxNoteLength),
});

interface IssueReportState {
  control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;
  links: LinkedPacks;
  attachments: Attachment[];
  setAttachments(attachments: Attachment[]): void;
  /** Whether the report doubts the sterility of a pack that can still be dispatched or used. */
  needsRecallHint: boolean;
  hasChanges: boolean;
  mutation: { isPending: boolean; error: unknown };
  sendReport(): void;
}

/** The description may name a patient, so this form keeps no draft on the device. */
export function useIssueReport(params: RouteParams['ReportIssue']): IssueReportState {
  const { packId, barcode, loadId } = params ?? {};
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline } = useSyncSummary();
  const { byBarcode } = usePacks();
  const initialPack =
    byBarcode.get(barcode ?? '') ??
    (packId && barcode && { id: packId, barcode, name: t('quality.report.pack') });
  const links = useLinkedPacks(initialPack ? [initialPack] : []);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { type: '', description: '' },
  });
  const type = useWatch({ control, name: 'type' });
  const mutation = useQueueMutation((values: z.output<typeof schema>, recorder) =>
    recorder.recordIssue(
      { ...values, packIds: links.packs.map(({ id }) => id), loadIds: loadId ? [loadId] : [] },
      attachments,
    ),
  );

  const savedMessage = t(isOffline ? 'quality.report.queued' : 'quality.report.done');
  useSaveEffect(mutation, savedMessage, navigation.goBack);

  const hasUsablePack = links.packs.some((link) => {
    const pack = byBarcode.get(link.barcode);
    return pack !== undefined && canRecallPack(pack);
  });
  return {
    control,
    links,
    attachments,
    setAttachments,
    needsRecallHint: hasUsablePack && STERILITY_TYPES.includes(type),
    hasChanges: (formState.isDirty || attachments.length > 0) && !mutation.isSuccess,
    mutation,
    sendReport: handleSubmit((values) => mutation.mutate(values)),
  };
}
