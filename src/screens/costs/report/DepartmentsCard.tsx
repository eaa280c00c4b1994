import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card, CardHeader } from '@/components/layout/Card';
import type { CostReport, DepartmentResult } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { ColumnTitles, DepartmentRow } from './DepartmentRow';
import { getTotalFigures, listDepartments, listGroups } from './figures';

const COLLAPSED_ROW_COUNT = 8;

export function DepartmentsCard({ report }: { report: CostReport }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const groups = listGroups(report);
  const { month } = report.current;
  const maxRevenueCents = Math.max(...listDepartments(report).map((row) => row.revenueCents));
  if (groups.length === 0) {
    const amount = formatter.formatMoney(report.unallocatedCents);
    return (
      <Card isFlush style={styles.card}>
        <CardHeader title={t('costs.byDepartment')} />
        <EmptyState
          icon="truck-outline"
          title={t('costs.noDispatches', { month: formatter.formatMonth(month) })}
          message={
            report.unallocatedCents
              ? t('costs.unallocatedHint', { amount })
              : t('costs.noDispatchesHint')
          }
        />
      </Card>
    );
  }
  return (
    <Card isFlush style={styles.card}>
      <CardHeader title={t('costs.byDepartment')} action={<ColumnTitles />} />
      {groups.map(({ title, departments, subtotal }) => (
        <Fragment key={title}>
          <DepartmentRow name={title} figures={subtotal} />
          <DepartmentList {...{ departments, month, maxRevenueCents }} />
        </Fragment>
      ))}
      {groups.length > 1 && (
        <DepartmentRow name={t('costs.total')} figures={getTotalFigures(report)} />
      )}
      <View style={[styles.note, { borderColor: colors.divider }]}>
        <Text variant="small">{t('costs.allocationRule')}</Text>
      </View>
    </Card>
  );
}

interface DepartmentListProps {
  departments: DepartmentResult[];
  month: string;
  maxRevenueCents: number;
}

function DepartmentList({
  departments,
  month,
  maxRevenueCents,
}: DepartmentListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = departments.length > COLLAPSED_ROW_COUNT + 1;
  const rows =
    isCollapsible && !isExpanded ? departments.slice(0, COLLAPSED_ROW_COUNT) : departments;
  return (
    <>
      {rows.map((department) => (
        <DepartmentRow
          key={department.id}
          name={department.name}
          figures={department}
          fraction={department.revenueCents / maxRevenueCents}
          note={
            department.zeroRateCount
              ? t('costs.zeroRateNote', { number: department.zeroRateCount })
              : undefined
          }
          onPress={() => navigation.navigate('Statement', { departmentId: department.id, month })}
        />
      ))}
      {isCollapsible && (
        <View style={[styles.toggle, { borderColor: colors.divider }]}>
          <Button
            variant="link"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={
              isExpanded ? t('costs.showFewer') : t('costs.showAll', { number: departments.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  toggle: { borderTopWidth: 1 },
  note: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
