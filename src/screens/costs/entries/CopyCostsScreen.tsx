import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Resolver, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MainAction } from '@/components/controls/MainAction';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormCheckboxField, FormTextField } from '@/components/forms/FormFields';
import { useSaveEffect } from '@/components/forms/useSaveEffect';
import { Card } from '@/components/layout/Card';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { useDevice } from '@/device/DeviceContext';
import { addMonths } from '@/domain/months';
import { formatAmountInput } from '@/domain/numbers';
import type { CostCopyInput, CostEntryRead } from '@/generated/api';
import { useCopySources, useCostMutation } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { spacing } from '@/theme/tokens';

import { AmountField } from '../AmountField';
import { copiesSchema } from './schemas';

interface CopiesForm {
  copies: {
    isIncluded: boolean;
    clientId: string;
    sourceId: string;
    amountCents: string;
    note: string;
  }[];
}

export function CopyCostsScreen({ route }: ScreenProps<'CopyCosts'>): ReactElement {
  const { month } = route.params;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useCopySources(month);
  const source = formatter.formatMonth(addMonths(month, -1));
  return (
    <Screen
      title={t('costs.copyLastMonth')}
      subtitle={t('costs.copy.subtitle', { source, target: formatter.formatMonth(month) })}
    >
      {!query.data && <QueryPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="content-copy"
          title={t('costs.copy.empty')}
          message={t('costs.copy.emptyHint', { source })}
        />
      )}
      {query.data?.length ? <ReviewForm month={month} initialSources={query.data} /> : null}
    </Screen>
  );
}

function ReviewForm({
  month,
  initialSources,
}: {
  month: string;
  initialSources: CostEntryRead[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { createUuid } = useDevice();
  // The rows and their clientIds stay as they are, so a retry repeats the same request.
  const [sources] = useState(() =>
    [...initialSources].sort((first, second) => second.amountCents - first.amountCents),
  );
  const [defaultValues] = useState<CopiesForm>(() => ({
    copies: sources.map(({ id, amountCents, note }) => ({
      isIncluded: true,
      clientId: createUuid(),
      sourceId: id,
      amountCents: formatAmountInput(amountCents),
      note: note ?? '',
    })),
  }));
  const resolver = zodResolver(copiesSchema) as Resolver<CopiesForm, unknown, CostCopyInput[]>;
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues });
  const copies = useWatch({ control, name: 'copies' });
  const count = copies.filter((copy) => copy.isIncluded).length;
  const mutation = useCostMutation((values: CostCopyInput[], api) =>
    api.post('/cost-entries/copies', { body: { month, copies: values } }),
  );
  useSaveEffect(mutation, t('costs.copy.done', { count }), navigation.goBack);

  return (
    <PageLayout
      isForm
      footer={
        <MainAction
          label={t('costs.copy.confirm', { count })}
          isDisabled={count === 0}
          mutation={mutation}
          onPress={handleSubmit((values) => mutation.mutate(values))}
        />
      }
    >
      <Banner tone="blue" message={t('costs.copy.hint')} />
      {sources.map((source, index) => (
        <Card
          key={source.id}
          role="group"
          aria-label={t(`costs.category.${source.category}`)}
          style={styles.card}
        >
          <FormCheckboxField
            control={control}
            name={`copies.${index}.isIncluded`}
            label={t(`costs.category.${source.category}`)}
            hint={t('costs.copy.lastAmount', { amount: formatter.formatMoney(source.amountCents) })}
          />
          {copies[index]?.isIncluded && (
            <Row align="flex-start" isWrapping>
              <AmountField
                control={control}
                name={`copies.${index}.amountCents`}
                label={t('costs.amount')}
                style={styles.amount}
              />
              <FormTextField
                control={control}
                name={`copies.${index}.note`}
                label={t('common.note')}
                style={styles.note}
              />
            </Row>
          )}
        </Card>
      ))}
      <DiscardGuard hasChanges={formState.isDirty && !mutation.isSuccess} />
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  amount: { flexGrow: 1, flexBasis: 160 },
  note: { flexGrow: 3, flexBasis: 240 },
});
