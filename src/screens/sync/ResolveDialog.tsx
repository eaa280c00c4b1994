import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormChoiceField, FormNoteField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { formatBarcode } from '@/domain/barcodes';
import { requireChoice, requireText } from '@/domain/fields';
import { joinDetails } from '@/domain/formatter';
import type { ResolutionInput, ReviewItem } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { useResolveRefusal } from '@/state/refusedEvents';
import { showToast } from '@/state/toast';

import { getScannedBarcode, type SyncRecord } from './syncRecords';
import { describeRecord } from './wording';

const RESOLUTIONS = ['happened', 'mistake'] as const;

const resolutionSchema = z.object({
  resolution: requireChoice<ResolutionInput['resolution']>(),
  note: requireText(LIMITS.maxNoteLength),
});

/** A dispatch of an unknown pack, or to an unknown department, has no rate to count. */
function getEffectName({ type, packId, deptId }: ReviewItem): 'dispatch' | 'use' | 'none' {
  if (type === 'dispatched' && packId && deptId) return 'dispatch';
  return type === 'used' ? 'use' : 'none';
}

interface ResolveDialogProps {
  record: SyncRecord;
  review: ReviewItem;
  onClose(): void;
}

export function ResolveDialog({ record, review, onClose }: ResolveDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useResolveRefusal(review.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: { resolution: '', note: '' },
  });
  const barcode = getScannedBarcode(record);
  const options = RESOLUTIONS.map((value) => ({
    value,
    label: t(`sync.resolution.${value}`),
    description: t(`sync.resolve.effect.${getEffectName(review)}.${value}`),
  }));

  function saveResolution(input: ResolutionInput): void {
    mutation.mutate(input, {
      onSuccess: () => {
        showToast(t('sync.resolve.saved'));
        onClose();
      },
    });
  }

  return (
    <Dialog
      isForm
      title={t('sync.resolve.title')}
      onClose={onClose}
      footer={
        <MainAction
          label={t('sync.resolve.save')}
          mutation={mutation}
          onPress={handleSubmit(saveResolution)}
        />
      }
    >
      <Text>
        {joinDetails(describeRecord(record, t), barcode && formatBarcode(barcode), record.deptName)}
      </Text>
      <FormChoiceField
        control={control}
        name="resolution"
        label={t('sync.resolve.question')}
        isVertical
        options={options}
      />
      <FormNoteField
        control={control}
        name="note"
        label={t('common.note')}
        suggestions={[
          t('sync.resolve.confirmedWithWard'),
          t('sync.resolve.recordedTwice'),
          t('sync.resolve.wrongPack'),
        ]}
      />
      <Text variant="small">{t('sync.resolve.permanent')}</Text>
    </Dialog>
  );
}
