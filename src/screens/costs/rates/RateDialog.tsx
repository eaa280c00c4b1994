import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/ChoiceField';
import { MainAction } from '@/components/controls/MainAction';
import { FormSelectField } from '@/components/forms/FormFields';
import { buildDepartmentOption } from '@/components/forms/options';
import { DetailRow } from '@/components/layout/Card';
import { Dialog } from '@/components/layout/Dialog';
import { Stack } from '@/components/layout/Stack';
import { requireCents, requireChoice } from '@/domain/fields';
import { formatAmountInput } from '@/domain/numbers';
import type { RateChangeInput, TemplateRates } from '@/generated/api';
import { useCostMutation } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useIsReadOnly } from '@/state/syncStatus';
import { showToast } from '@/state/toast';
import { useActiveRecords, useDepartmentName } from '@/state/workingSet';

import { AmountField } from '../AmountField';

/** The rate to edit: the standard one, one client's, or that of a client yet to be chosen. */
export type RateTarget =
  { kind: 'standard' | 'newClient' } | { kind: 'client'; departmentId: string };

interface RateDialogProps {
  template: TemplateRates;
  target: RateTarget;
  onClose(): void;
}

export function RateDialog({ template, target, onClose }: RateDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isReadOnly = useIsReadOnly();
  const getDepartmentName = useDepartmentName();
  const clientOptions = useClientOptions(template);
  const isNewClient = target.kind === 'newClient';
  const departmentId = target.kind === 'client' ? target.departmentId : '';
  const clientRate = template.clientRates.find((rate) => rate.departmentId === departmentId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        departmentId: isNewClient ? requireChoice() : z.string(),
        rateCents: requireCents(),
      }),
    ),
    defaultValues: {
      departmentId,
      rateCents: isNewClient ? '' : formatAmountInput((clientRate ?? template).rateCents),
    },
  });
  const mutation = useCostMutation((body: RateChangeInput, api) =>
    api.post('/service-rates/{template_id}/changes', {
      path: { template_id: template.templateId },
      body,
    }),
  );

  function saveRate(values: { departmentId: string; rateCents: number | null }): void {
    const body = {
      ...values,
      departmentId: values.departmentId || null,
      version: template.version,
    };
    mutation.mutate(body, {
      onSuccess() {
        showToast(t('common.saved'));
        onClose();
      },
    });
  }

  return (
    <Dialog
      title={t(target.kind === 'standard' ? 'costs.rates.standard' : 'costs.rates.client')}
      isForm
      onClose={onClose}
      footer={
        <>
          <MainAction
            label={t('costs.rates.save')}
            mutation={mutation}
            onPress={handleSubmit(saveRate)}
          />
          {clientRate && (
            <Button
              label={t('costs.rates.useStandard')}
              isDisabled={isReadOnly || mutation.isPending}
              onPress={() => saveRate({ departmentId, rateCents: null })}
            />
          )}
        </>
      }
    >
      <Stack gap="sm">
        <DetailRow label={t('costs.statement.set')}>{template.name}</DetailRow>
        <DetailRow label={t('costs.rates.standard')}>
          {formatter.formatMoney(template.rateCents)}
        </DetailRow>
        {clientRate && (
          <DetailRow label={getDepartmentName(departmentId)}>
            {formatter.formatMoney(clientRate.rateCents)}
          </DetailRow>
        )}
      </Stack>
      {isNewClient && (
        <FormSelectField
          control={control}
          name="departmentId"
          label={t('costs.rates.clientLabel')}
          options={clientOptions}
        />
      )}
      <AmountField
        control={control}
        name="rateCents"
        label={t('costs.rates.newRate')}
        hint={t('costs.rates.fromNow')}
      />
    </Dialog>
  );
}

/** The departments without a rate of their own, external clients first. */
function useClientOptions({ clientRates }: TemplateRates): Option[] {
  return useActiveRecords('departments')
    .filter(({ id }) => !clientRates.some((rate) => rate.departmentId === id))
    .sort((first, second) => Number(second.isExternalClient) - Number(first.isExternalClient))
    .map(buildDepartmentOption);
}
