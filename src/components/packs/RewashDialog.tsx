import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { formatBarcode } from '@/domain/barcodes';
import { allowText, requireChoice } from '@/domain/fields';
import type { PackRead, RewashReason } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { useQueueMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

import { MainAction } from '../controls/MainAction';
import { Text } from '../controls/Text';
import { FormChoiceField, FormNoteField } from '../forms/FormFields';
import { Dialog } from '../layout/Dialog';

const schema = z.object({
  reason: requireChoice<RewashReason>(),
  note: allowText(LIMITS.maxNoteLength),
});

interface RewashDialogProps {
  pack: PackRead;
  onSaved?(): void;
  onClose(): void;
}

export function RewashDialog({ pack, onSaved, onClose }: RewashDialogProps): ReactElement {
  const { t } = useTranslation();
  const reasons: RewashReason[] =
    pack.status === 'packed' ? ['torn', 'expired', 'soiled'] : ['soiled'];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: pack.status === 'packed' ? '' : 'soiled', note: '' },
  });
  const isSoiled = useWatch({ control, name: 'reason' }) === 'soiled';
  const mutation = useQueueMutation(async (values: z.output<typeof schema>, recorder) => {
    await recorder.recordEvents([{ type: 'rewash', barcode: pack.barcode, ...values }]);
    showToast(t('pack.rewashSaved', { name: pack.name }));
    onSaved?.();
    onClose();
  });
  return (
    <Dialog
      title={t('pack.rewash')}
      isForm
      onClose={onClose}
      footer={
        <MainAction
          mutation={mutation}
          label={t('pack.rewashSubmit')}
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <Text>
        {t('pack.rewashScope', { name: pack.name, barcode: formatBarcode(pack.barcode) })}
      </Text>
      <FormChoiceField
        control={control}
        name="reason"
        label={t('pack.rewashWhy')}
        hint={isSoiled ? t('pack.rewashOpensIssue') : undefined}
        options={reasons.map((value) => ({ value, label: t(`pack.rewashReason.${value}`) }))}
      />
      <FormNoteField control={control} name="note" label={t('common.note')} />
    </Dialog>
  );
}
