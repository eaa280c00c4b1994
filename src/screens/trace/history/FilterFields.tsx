import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DateField } from '@/components/controls/DateField';
import { SelectField } from '@/components/controls/SelectField';
import { Row } from '@/components/layout/Stack';

import type { HistoryFilters } from './useHistoryFilters';

export function FilterFields({ filters }: { filters: HistoryFilters }): ReactElement {
  const { t } = useTranslation();
  const { values, setValue } = filters;
  const isReversed = values.to !== '' && values.to < values.from;
  return (
    <>
      <Row gap="sm" align="flex-start" isWrapping>
        {(['from', 'to'] as const).map((name) => (
          <DateField
            key={name}
            label={t(`trace.history.${name}`)}
            placeholder={t('trace.history.anyDate')}
            value={values[name]}
            onChange={(value) => setValue(name, value)}
            error={name === 'to' && isReversed ? t('trace.history.datesReversed') : undefined}
            style={styles.date}
          />
        ))}
      </Row>
      {filters.selects.map(({ name, label, options }) => (
        <SelectField
          key={name}
          label={label}
          options={[{ value: '', label: t('trace.history.all') }, ...options]}
          value={values[name]}
          onChange={(value) => setValue(name, value)}
        />
      ))}
      {filters.activeCount > 0 && (
        <Button
          variant="link"
          label={t('trace.history.clearFilters')}
          onPress={filters.clearValues}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 1, flexBasis: 150 } });
