import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/Button';
import type { Option } from '@/components/controls/ChoiceField';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { ListRow } from '@/components/layout/ListRow';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { Row } from '@/components/layout/Stack';
import { addMonths, listMonths } from '@/domain/months';
import { useCurrentMonth } from '@/state/costs';
import { useFormatter } from '@/state/formatter';
import { sizes } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

const LISTED_MONTH_COUNT = 120;

/** The months to pick from, newest first. Next month is among them, for costs known ahead. */
export function useMonthOptions(): Option[] {
  const formatter = useFormatter();
  const nextMonth = addMonths(useCurrentMonth(), 1);
  return useMemo(
    () =>
      listMonths(nextMonth, LISTED_MONTH_COUNT).map((value) => ({
        value,
        label: formatter.formatMonth(value),
      })),
    [nextMonth, formatter],
  );
}

interface MonthStepperProps {
  month: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const options = useMonthOptions();
  const label = useFormatter().formatMonth(month);
  const isCurrent = useCurrentMonth() === month;
  const [isPicking, setIsPicking] = useState(false);

  function pickMonth(pickedMonth: string): void {
    setIsPicking(false);
    onChange(pickedMonth);
  }

  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('costs.previousMonth')}
        isOutlined
        isDisabled={month === options.at(-1)?.value}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        aria-label={`${t('costs.month')}: ${label}`}
        onPress={() => setIsPicking(true)}
        style={[styles.label, !isWide && styles.stretched]}
      >
        <Text variant="heading" align="center">
          {label}
        </Text>
        {isCurrent && (
          <Text variant="small" align="center">
            {t('costs.monthSoFar')}
          </Text>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('costs.nextMonth')}
        isOutlined
        isDisabled={month === options[0]?.value}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isPicking && (
        <PickerDialog
          title={t('costs.month')}
          items={options}
          getKey={(option) => option.value}
          getSearchText={(option) => `${option.label} ${option.value}`}
          onClose={() => setIsPicking(false)}
          renderItem={(option) => (
            <ListRow
              title={option.label}
              isSelected={option.value === month}
              onPress={() => pickMonth(option.value)}
            />
          )}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 164, minHeight: sizes.touchTarget, justifyContent: 'center' },
  stretched: { flex: 1 },
});
