import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/controls/Button';
import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import type { CostEntryRead } from '@/generated/api';
import { useCostEntries, useCostReport } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useIsReadOnly } from '@/state/syncStatus';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { MonthStepper } from '../MonthStepper';
import { AddCostButton, AddCostDialog } from './AddCost';
import { CATEGORY_ICONS } from './categories';
import { ReversalDialog } from './ReversalDialog';

export function CostEntriesScreen({ route }: ScreenProps<'CostEntries'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const [month, setMonth] = useState(route.params.month);
  const [entryToReverse, setEntryToReverse] = useState<CostEntryRead | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const query = useCostEntries(month);
  const report = useCostReport(month).data;
  const stepper = <MonthStepper month={month} onChange={setMonth} />;
  const addButton = <AddCostButton onPress={() => setIsAdding(true)} />;
  const copyProps = {
    icon: 'content-copy',
    label: t('costs.copyLastMonth'),
    onPress: () => navigation.navigate('CopyCosts', { month }),
  } as const;
  const toolbar = (
    <Row isWrapping style={styles.toolbar}>
      {stepper}
      <Row>
        <Button {...copyProps} />
        {addButton}
      </Row>
    </Row>
  );
  return (
    <Screen title={t('costs.entries')} actions={!isWide && <HeaderAction {...copyProps} />}>
      <ListLayout
        top={
          <>
            {isWide ? toolbar : stepper}
            <CachedNotice query={query} />
          </>
        }
        header={
          <CardHeader
            title={t('costs.totalCost')}
            subtitle={isWide && t('costs.reversal.hint')}
            action={
              report && (
                <Text variant="heading" style={styles.total}>
                  {formatter.formatMoney(report.current.costCents)}
                </Text>
              )
            }
          />
        }
        items={query.data ?? []}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <EntryRow entry={entry} onReverse={() => setEntryToReverse(entry)} />
        )}
        onEndReached={query.loadMore}
        empty={
          query.data ? (
            <EmptyState
              icon="cash-multiple"
              title={t('costs.noCosts')}
              message={t('costs.noCostsHint')}
              action={copyProps}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        footer={!isWide && addButton}
      />
      {entryToReverse && (
        <ReversalDialog entry={entryToReverse} onClose={() => setEntryToReverse(null)} />
      )}
      {isAdding && (
        <AddCostDialog month={month} onSaved={setMonth} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

function EntryRow({ entry, onReverse }: { entry: CostEntryRead; onReverse(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isWide = useIsWide();
  const isReadOnly = useIsReadOnly();
  const isReversal = entry.reversesId !== null;
  const isCancelled = isReversal || entry.isReversed;
  const category = t(`costs.category.${entry.category}`);
  const amount = formatter.formatMoney(entry.amountCents);
  const author = joinDetails(entry.createdByName, formatter.formatDate(entry.createdAt));
  return (
    <ListRow
      title={category}
      subtitle={
        isWide ? joinDetails(entry.note, author) : [entry.note, author].filter(Boolean).join('\n')
      }
      leading={
        isWide && (
          <IconTile
            icon={isReversal ? 'undo-variant' : CATEGORY_ICONS[entry.category]}
            tone={isCancelled ? 'neutral' : 'indigo'}
            size={40}
          />
        )
      }
      trailing={
        <Stack gap="none">
          <Text
            variant="bodyStrong"
            align="right"
            color={isCancelled ? 'muted' : 'text'}
            style={entry.isReversed && styles.struck}
          >
            {amount}
          </Text>
          {isCancelled && (
            <Text variant="small" align="right">
              {t(isReversal ? 'costs.reversal.isReversal' : 'costs.reversal.isReversed')}
            </Text>
          )}
        </Stack>
      }
      action={
        <IconButton
          icon="undo-variant"
          label={t('costs.reversal.open', { category, amount })}
          isDisabled={isCancelled || isReadOnly}
          onPress={onReverse}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  total: { marginRight: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
});
