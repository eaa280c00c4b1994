import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { ListRow } from '@/components/layout/ListRow';
import { Row, Stack } from '@/components/layout/Stack';
import { joinDetails } from '@/domain/formatter';
import type { RateChangeRead, TemplateRates } from '@/generated/api';
import { useRateChanges } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { useDepartmentName } from '@/state/workingSet';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { RateTarget } from './RateDialog';

interface RateDetailsProps {
  template: TemplateRates;
  onEdit(target: RateTarget): void;
}

/** One template's rates and their history. It fills a padded card. */
export function RateDetails({ template, onEdit }: RateDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const changes = useRateChanges(template.templateId);
  const renderRate = (title: string, rateCents: number, rowTarget: RateTarget) => (
    <ListRow
      key={rowTarget.kind === 'client' ? rowTarget.departmentId : rowTarget.kind}
      title={title}
      trailing={
        <>
          <Text variant="bodyStrong">{formatter.formatMoney(rateCents)}</Text>
          <Icon name="pencil-outline" size={20} />
        </>
      }
      onPress={() => onEdit(rowTarget)}
    />
  );
  return (
    <>
      <Stack gap="none">
        <Text variant="heading" role="heading">
          {template.name}
        </Text>
        <Text variant="small">{template.code}</Text>
      </Stack>
      <View style={[styles.rows, { borderColor: colors.divider }]}>
        {renderRate(t('costs.rates.standard'), template.rateCents, { kind: 'standard' })}
        {template.clientRates.map(({ departmentId, rateCents }) =>
          renderRate(getDepartmentName(departmentId), rateCents, { kind: 'client', departmentId }),
        )}
      </View>
      <Button
        icon="plus"
        label={t('costs.rates.addClient')}
        onPress={() => onEdit({ kind: 'newClient' })}
      />
      <Text variant="overline" style={styles.historyTitle}>
        {t('costs.rates.history')}
      </Text>
      {changes.data?.map((change) => <RateChange key={change.id} change={change} />) ?? (
        <QueryPlaceholder query={changes} />
      )}
      {changes.hasMore && (
        <Button variant="link" label={t('costs.rates.showOlder')} onPress={changes.loadMore} />
      )}
    </>
  );
}

function RateChange({ change }: { change: RateChangeRead }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getDepartmentName = useDepartmentName();
  const { departmentId, rateCents, previousRateCents } = change;
  const rate = rateCents === null ? t('costs.rates.removed') : formatter.formatMoney(rateCents);
  return (
    <Stack gap="none">
      <Row gap="sm" isWrapping style={styles.changeTitle}>
        <Text variant="smallStrong" style={styles.shrinking}>
          {departmentId ? getDepartmentName(departmentId) : t('costs.rates.standard')}
        </Text>
        <Text variant="smallStrong">
          {previousRateCents !== null && (
            <Text variant="small">{`${formatter.formatMoney(previousRateCents)} → `}</Text>
          )}
          {rate}
        </Text>
      </Row>
      <Text variant="small">
        {joinDetails(formatter.formatDateTime(change.effectiveFrom), change.createdByName)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, borderBottomWidth: 1 },
  historyTitle: { marginTop: spacing.sm },
  changeTitle: { justifyContent: 'space-between', rowGap: 0 },
  shrinking: { flexShrink: 1 },
});
