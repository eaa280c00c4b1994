import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormNoteField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { useDevice } from '@/device/DeviceContext';
import { noteSchema } from '@/domain/fields';
import type { CostEntryRead } from '@/generated/api';
import { useCostMutation } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { showToast } from '@/state/toast';

const REASONS = ['wrongAmount', 'wrongCategory', 'wrongMonth', 'duplicate'] as const;

interface ReversalDialogProps {
  entry: CostEntryRead;
  onClose(): void;
}

export function ReversalDialog({ entry, onClose }: ReversalDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [clientId] = useState(useDevice().createUuid);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const mutation = useCostMutation((note: string, api) =>
    api.post('/cost-entries/{entry_id}/reversal', {
      path: { entry_id: entry.id },
      body: { clientId, note },
    }),
  );
  const reverseEntry = handleSubmit(({ note }) =>
    mutation.mutate(note, {
      onSuccess() {
        showToast(t('costs.reversal.done'));
        onClose();
      },
    }),
  );
  const amount = formatter.formatMoney(entry.amountCents);
  return (
    <Dialog
      title={t('costs.reversal.title')}
      isForm
      onClose={onClose}
      footer={
        <MainAction
          variant="danger"
          label={t('costs.reversal.confirm', { amount })}
          mutation={mutation}
          onPress={reverseEntry}
        />
      }
    >
      <Text>
        {t('costs.reversal.scope', {
          amount,
          category: t(`costs.category.${entry.category}`),
          month: formatter.formatMonth(entry.month),
        })}
      </Text>
      <FormNoteField
        control={control}
        name="note"
        label={t('costs.reversal.reason')}
        suggestions={REASONS.map((reason) => t(`costs.reversal.${reason}`))}
      />
    </Dialog>
  );
}
