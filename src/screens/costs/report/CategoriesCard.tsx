import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card, CardHeader } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import type { CostReport } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { spacing } from '@/theme/tokens';

import { formatPercent } from '../amounts';

export function CategoriesCard({ report }: { report: CostReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { categories, current, previous, entryCount } = report;
  const { month } = current;
  const maxCents = categories[0]?.amountCents ?? 0;
  return (
    <Card isFlush style={categories.length === 0 && styles.stretched}>
      <CardHeader title={t('costs.byCategory')} />
      {categories.length === 0 && (
        <EmptyState
          icon="cash-multiple"
          title={t('costs.noCosts')}
          message={t('costs.noCostsHint')}
          action={
            previous.costCents > 0 && {
              label: t('costs.copyLastMonth'),
              onPress: () => navigation.navigate('CopyCosts', { month }),
            }
          }
        />
      )}
      {entryCount > 0 && (
        <Stack gap="xl" style={styles.body}>
          {categories.map(({ category, amountCents }) => (
            <Stack key={category} gap="xs">
              <Row gap="sm" isWrapping>
                <Text variant="smallStrong">{t(`costs.category.${category}`)}</Text>
                <Text variant="small" style={styles.stretched}>
                  {formatPercent(amountCents, current.costCents, formatter)}
                </Text>
                <Text variant="smallStrong">{formatter.formatMoney(amountCents)}</Text>
              </Row>
              <ProgressBar fraction={amountCents / maxCents} tone="indigo" />
            </Stack>
          ))}
          <Button
            label={t('costs.seeEntries', { count: entryCount })}
            onPress={() => navigation.navigate('CostEntries', { month })}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  body: { padding: spacing.lg, paddingTop: spacing.sm },
});
