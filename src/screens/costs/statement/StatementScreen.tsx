import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import type { StatementLine } from '@/generated/api';
import { useStatement } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useDepartmentName } from '@/state/workingSet';

import { ExportActions } from '../ExportActions';
import { buildStatementDocument } from './statementDocument';
import { StatementSummary } from './StatementSummary';

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactElement {
  const { departmentId, month } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const query = useStatement(departmentId, month);
  const statement = query.data;
  const monthName = formatter.formatMonth(month);

  function renderLine({
    templateId,
    name,
    rateCents,
    packCount,
    amountCents,
  }: StatementLine): ReactElement {
    const filter = { templateId, name, rateCents };
    return (
      <ListRow
        title={name}
        subtitle={`${t('common.packCount', { count: packCount })} × ${formatter.formatMoney(rateCents)}`}
        trailing={
          rateCents === 0 ? (
            <Chip tone="amber" icon="alert-outline" label={t('costs.rates.zero')} />
          ) : (
            <Text variant="bodyStrong">{formatter.formatMoney(amountCents)}</Text>
          )
        }
        hasChevron
        onPress={() =>
          navigation.navigate('StatementDispatches', { departmentId, month, title: name, filter })
        }
      />
    );
  }

  return (
    <Screen
      title={getDepartmentName(departmentId)}
      subtitle={joinDetails(monthName, t('costs.statement.title'))}
      actions={
        <ExportActions
          buildDocument={statement && (() => buildStatementDocument(statement, formatter))}
          spreadsheetPath={`/costs/statements/${departmentId}/spreadsheet`}
          month={month}
        />
      }
    >
      <ListLayout
        header={
          <CardHeader
            title={t('costs.statement.lines')}
            badge={
              statement?.isExternalClient && (
                <Chip tone="indigo" icon="domain" label={t('terms.externalClient')} />
              )
            }
          />
        }
        items={statement?.lines ?? []}
        getKey={(line) => `${line.templateId} ${line.rateCents} ${line.name}`}
        renderItem={renderLine}
        empty={
          statement ? (
            <EmptyState
              icon="truck-outline"
              title={t('costs.noDispatches', { month: monthName })}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        leadingForm={
          statement && (
            <>
              <CachedNotice query={query} />
              <StatementSummary statement={statement} />
            </>
          )
        }
      />
    </Screen>
  );
}
