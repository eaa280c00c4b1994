import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/controls/Text';
import { DetailRow } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Stack } from '@/components/layout/Stack';
import { joinDetails } from '@/domain/formatter';
import type { DepartmentStatement } from '@/generated/api';
import { useCostReport } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { formatPercent, getMarginTone } from '../amounts';
import { listOutcomeLines } from './outcomes';
import { getTotalFigures, listDepartments } from '../report/figures';

export function StatementSummary({ statement }: { statement: DepartmentStatement }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { departmentId, month } = statement;
  return (
    <>
      <Stack gap="xs" role="group" aria-label={t('costs.statement.payable')}>
        <Text variant="overline">{t('costs.statement.payable')}</Text>
        <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatMoney(statement.payableCents)}
        </Text>
      </Stack>
      <View style={[styles.rows, { borderColor: colors.divider }]}>
        <ListRow
          title={t('costs.statement.dispatched')}
          subtitle={t('common.packCount', { count: statement.packCount })}
          trailing={
            <Text variant="smallStrong">{formatter.formatMoney(statement.revenueCents)}</Text>
          }
          hasChevron
          onPress={() =>
            navigation.navigate('StatementDispatches', {
              departmentId,
              month,
              title: t('costs.statement.allDispatches'),
            })
          }
        />
        {listOutcomeLines(statement).map(({ outcome, packCount, amountCents, isDeducted }) => {
          const title = t(`costs.outcome.${outcome}`);
          return (
            <ListRow
              key={outcome}
              title={title}
              subtitle={joinDetails(
                t('common.packCount', { count: packCount }),
                t(isDeducted ? 'costs.statement.deducted' : 'costs.statement.included'),
              )}
              trailing={
                <Text variant={isDeducted ? 'smallStrong' : 'small'}>
                  {formatter.formatMoney(amountCents)}
                </Text>
              }
              hasChevron
              onPress={() =>
                navigation.navigate('StatementDispatches', {
                  departmentId,
                  month,
                  title,
                  filter: { outcome },
                })
              }
            />
          );
        })}
      </View>
      <CostToServe departmentId={departmentId} month={month} />
    </>
  );
}

/** Shows how the department's cost share comes about. It is not on the exported statement. */
function CostToServe({
  departmentId,
  month,
}: {
  departmentId: string;
  month: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const report = useCostReport(month).data;
  const department = report && listDepartments(report).find(({ id }) => id === departmentId);
  if (!department) return null;
  const total = getTotalFigures(report);
  return (
    <Stack gap="sm">
      <Text variant="overline">{t('costs.statement.forCenter')}</Text>
      <DetailRow label={t('costs.costShare')}>
        {formatter.formatMoney(department.costShareCents)}
      </DetailRow>
      <DetailRow label={t('costs.margin')}>
        <Text variant="smallStrong" tone={getMarginTone(department.marginCents)}>
          {formatter.formatMoney(department.marginCents)}
        </Text>
      </DetailRow>
      <Text variant="small">
        {t('costs.statement.shareReason', {
          part: formatter.formatNumber(department.instrumentCount),
          whole: formatter.formatNumber(total.instrumentCount),
          percent: formatPercent(department.instrumentCount, total.instrumentCount, formatter),
          cost: formatter.formatMoney(total.costShareCents),
        })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg, borderBottomWidth: 1 } });
