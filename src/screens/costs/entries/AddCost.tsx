import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/components/controls/Button';
import { MainAction } from '@/components/controls/MainAction';
import { FormChoiceField, FormSelectField, FormTextField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { useDevice } from '@/device/DeviceContext';
import { useCostMutation } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useIsReadOnly } from '@/state/syncStatus';
import { showToast } from '@/state/toast';
import { useIsWide } from '@/theme/useTheme';

import { AmountField } from '../AmountField';
import { useMonthOptions } from '../MonthStepper';
import { CATEGORIES, CATEGORY_ICONS } from './categories';
import { entrySchema } from './schemas';

export function AddCostButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="primary"
      icon="plus"
      label={t('costs.addCost')}
      isLarge={!useIsWide()}
      isDisabled={useIsReadOnly()}
      onPress={onPress}
    />
  );
}

interface AddCostDialogProps {
  /** The month that the form starts with. */
  month: string;
  onSaved(month: string): void;
  onClose(): void;
}

/** Mount it outside the page's layout, which a rotation replaces. */
export function AddCostDialog({ month, onSaved, onClose }: AddCostDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [clientId] = useState(useDevice().createUuid);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: { month, category: '', amountCents: '', note: '' },
  });
  const mutation = useCostMutation((values: z.output<typeof entrySchema>, api) =>
    api.post('/cost-entries', { body: { clientId, ...values } }),
  );
  const saveEntry = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess() {
        showToast(t('costs.costAdded', { amount: formatter.formatMoney(values.amountCents) }));
        onClose();
        onSaved(values.month);
      },
    }),
  );
  return (
    <Dialog
      title={t('costs.addCost')}
      isForm
      onClose={onClose}
      footer={<MainAction label={t('costs.saveCost')} mutation={mutation} onPress={saveEntry} />}
    >
      <FormSelectField
        control={control}
        name="month"
        label={t('costs.month')}
        options={useMonthOptions()}
      />
      <FormChoiceField
        control={control}
        name="category"
        label={t('costs.categoryLabel')}
        options={CATEGORIES.map((value) => ({
          value,
          label: t(`costs.category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <AmountField control={control} name="amountCents" label={t('costs.amount')} />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        placeholder={t('costs.notePlaceholder')}
      />
    </Dialog>
  );
}
