import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Stepper, STEPPER_WIDTH } from '@/components/controls/Stepper';
import { Text } from '@/components/controls/Text';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Stack';
import { SheetLineDetails } from '@/components/packs/SheetLineDetails';
import type { SheetLine } from '@/domain/countSheet';
import { joinDetails } from '@/domain/formatter';
import { LIMITS } from '@/generated/rules';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

export function CountColumnTitles(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Text variant="overline" align="center" style={styles.expected}>
        {t('count.expected')}
      </Text>
      <Text variant="overline" align="center" style={styles.counted}>
        {t('count.counted')}
      </Text>
    </Row>
  );
}

interface CountRowProps extends SheetLine {
  onChange(itemIndex: number, text: string): void;
}

/** Memoized, because a change to one line renders the sheet again. */
export const CountRow = memo(function CountRow({ onChange, ...line }: CountRowProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { item, text, actual, error } = line;
  const details = joinDetails(
    item.specification,
    !isWide && t('count.expectedQuantity', { count: item.qty }),
  );
  const isAsExpected = !error && actual === item.qty;
  return (
    <ListRow
      title={item.name}
      subtitle={(details || !isAsExpected) && <SheetLineDetails line={line} details={details} />}
      tone={isAsExpected ? undefined : 'amber'}
      trailing={
        isWide && (
          <Text color="muted" align="center" style={styles.expected}>
            {item.qty}
          </Text>
        )
      }
      action={
        <Stepper
          label={item.name}
          value={text}
          onChange={(value) => onChange(line.itemIndex, value)}
          max={LIMITS.maxQuantity}
          hasError={Boolean(error)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  expected: { width: 88 + spacing.xs },
  counted: { width: STEPPER_WIDTH },
});
