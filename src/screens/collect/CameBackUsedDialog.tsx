import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormNoteField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { formatBarcode } from '@/domain/barcodes';
import { noteSchema } from '@/domain/fields';
import type { PackRead } from '@/generated/api';
import { useQueueMutation } from '@/state/mutations';

interface CameBackUsedDialogProps {
  pack: PackRead;
  onRecalled(): void;
  onClose(): void;
}

/** Recalls a pack that the records show in the store, so that it can be collected. */
export function CameBackUsedDialog({
  pack,
  onRecalled,
  onClose,
}: CameBackUsedDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const mutation = useQueueMutation(async ({ note }: z.output<typeof noteSchema>, recorder) => {
    await recorder.recordEvents([
      { type: 'recalled', barcode: pack.barcode, reason: 'came_back_used', note },
    ]);
    onRecalled();
  });
  return (
    <Dialog
      title={t('collect.cameBackUsed')}
      isForm
      onClose={onClose}
      footer={
        <MainAction
          mutation={mutation}
          label={t('collect.recallAndCollect')}
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <Text>
        {t('collect.cameBackUsedScope', { name: pack.name, barcode: formatBarcode(pack.barcode) })}
      </Text>
      <FormNoteField
        control={control}
        name="note"
        label={t('common.note')}
        suggestions={[t('collect.reasons.notScanned'), t('collect.reasons.emergency')]}
      />
    </Dialog>
  );
}
