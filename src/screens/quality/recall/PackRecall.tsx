import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormChoiceField, FormNoteField } from '@/components/forms/FormFields';
import { Card, DetailRow } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { AttachmentField } from '@/components/media/AttachmentField';
import { BarcodeLine, PackStatusChip } from '@/components/packs/PackRow';
import { useRecallNames } from '@/components/recall/useRecallNames';
import { formatBarcode } from '@/domain/barcodes';
import { requireChoice, requireText } from '@/domain/fields';
import { canRecallPack } from '@/domain/issues';
import type { PackRead, RecallReason } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import type { Attachment } from '@/lib/sync/entries';
import { usePermission } from '@/security/useSession';
import { useQueueMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';
import { usePacks } from '@/state/workingSet';

import { ConfirmAction } from './ConfirmAction';
import { RECALL_ICON } from '../issueAppearance';

const REASONS = ['wet', 'torn', 'dropped', 'other'] as const;

const packRecallSchema = z.object({
  reason: requireChoice<RecallReason>(),
  note: requireText(LIMITS.maxNoteLength),
});

function PackScopeCard({ pack }: { pack: PackRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLocationName } = useRecallNames();
  const loadId = usePermission('manage_quality') ? pack.sterilizeLoadId : null;
  return (
    <Card>
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="heading">{pack.name}</Text>
          <Text variant="small">
            <BarcodeLine barcode={pack.barcode} />
          </Text>
        </Stack>
        <PackStatusChip status={pack.status} />
      </Row>
      <DetailRow label={t('recall.pack.location')}>{getLocationName(pack.deptId)}</DetailRow>
      <Banner
        tone="blue"
        message={t('recall.pack.onlyThis')}
        action={
          loadId
            ? {
                label: t('recall.pack.recallLoad'),
                onPress: () => navigation.dispatch(StackActions.replace('Recall', { loadId })),
              }
            : undefined
        }
      />
    </Card>
  );
}

export function PackRecall({ barcode }: { barcode: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pack = usePacks().byBarcode.get(barcode);
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(packRecallSchema),
    defaultValues: { reason: '', note: '' },
  });
  const recall = useQueueMutation((values: z.output<typeof packRecallSchema>, recorder) =>
    recorder.recordEvents([{ type: 'recalled', barcode, ...values }], attachments),
  );
  const confirmRecall = handleSubmit((values) =>
    recall.mutate(values, {
      onSuccess: () => {
        showToast(t('recall.pack.done', { name: pack?.name }));
        navigation.goBack();
      },
    }),
  );
  // This screen's own recall changes the pack's status just before the screen closes.
  const isSaving = recall.isPending || recall.isSuccess;
  return (
    <Screen title={t('recall.pack.title')} subtitle={formatBarcode(barcode)}>
      {pack && (isSaving || canRecallPack(pack)) ? (
        <PageLayout
          isForm
          footer={
            <ConfirmAction
              control={control}
              label={t('recall.pack.confirm')}
              mutation={recall}
              onPress={confirmRecall}
            />
          }
        >
          <PackScopeCard pack={pack} />
          <Card>
            <FormChoiceField
              control={control}
              name="reason"
              label={t('recall.reason')}
              options={REASONS.map((value) => ({
                value,
                label: t(`recall.pack.reasons.${value}`),
              }))}
            />
            <FormNoteField
              control={control}
              name="note"
              label={t('common.note')}
              suggestions={Object.values(t('recall.pack.notes', { returnObjects: true }))}
            />
            <AttachmentField value={attachments} onChange={setAttachments} />
          </Card>
        </PageLayout>
      ) : (
        <EmptyState
          icon={RECALL_ICON}
          tone="amber"
          title={t(
            pack?.status === 'recalled' ? 'recall.pack.alreadyRecalled' : 'recall.pack.notPossible',
          )}
          message={t('recall.pack.notPossibleHint')}
          action={{
            label: t('recall.pack.openTrace'),
            onPress: () => navigation.dispatch(StackActions.replace('PackTrace', { barcode })),
          }}
        />
      )}
    </Screen>
  );
}
