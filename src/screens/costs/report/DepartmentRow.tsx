import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Row, Stack } from '@/components/layout/Stack';
import { useFormatter } from '@/state/formatter';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { getMarginTone } from '../amounts';
import type { RowFigures } from './figures';

const MIN_TABLE_WINDOW_WIDTH = 700;
const AMOUNT_COLUMN_WIDTH = 112;
const CHEVRON_SIZE = 22;

/** The width of each amount column, or null where the amounts must go below the name. */
function useColumnWidth(): number | null {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TABLE_WINDOW_WIDTH ? AMOUNT_COLUMN_WIDTH * fontScale : null;
}

export function ColumnTitles(): ReactElement | null {
  const { t } = useTranslation();
  const width = useColumnWidth();
  if (width === null) return null;
  return (
    <Row gap="none" style={styles.titles}>
      {[t('costs.revenue'), t('costs.costShare'), t('costs.margin')].map((title) => (
        <Text key={title} variant="overline" align="right" style={{ width }}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

interface DepartmentRowProps {
  name: string;
  figures: RowFigures;
  /** The length of the revenue bar, from 0 to 1. A row of sums has none. */
  fraction?: number;
  note?: string;
  onPress?(): void;
}

export function DepartmentRow(props: DepartmentRowProps): ReactElement {
  const { name, figures, fraction, note, onPress } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const width = useColumnWidth();
  const amounts = [
    { label: t('costs.revenue'), cents: figures.revenueCents },
    { label: t('costs.costShare'), cents: figures.costShareCents, isMuted: onPress !== undefined },
    {
      label: t('costs.margin'),
      cents: figures.marginCents,
      tone: getMarginTone(figures.marginCents),
    },
  ];
  const amountColumns = (
    <Row gap={width ? 'none' : 'xs'} isWrapping={!width} style={styles.amounts}>
      {amounts.map(({ label, cents, isMuted, tone }, index) => {
        const align = width || index === amounts.length - 1 ? 'right' : undefined;
        return (
          <View
            key={label}
            style={
              width
                ? { minWidth: width, paddingLeft: spacing.sm }
                : [styles.stackedAmount, align && styles.lastAmount]
            }
          >
            {!width && (
              <Text variant="small" align={align} style={styles.amountLabel}>
                {label}
              </Text>
            )}
            <Text variant={isMuted ? 'small' : 'smallStrong'} tone={tone} align={align}>
              {formatter.formatMoney(cents)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
  const chevron = (
    <View style={styles.chevron}>
      {onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} />}
    </View>
  );
  const title = (
    <Row gap="sm" isWrapping isFlexible={!width} style={styles.title}>
      <Text variant="smallStrong" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {figures.packCount > 0 && (
        <Text variant="small">{t('common.packCount', { count: figures.packCount })}</Text>
      )}
      {note ? (
        <Text variant="small" tone="amber">
          {note}
        </Text>
      ) : null}
    </Row>
  );
  const bar = fraction !== undefined && <ProgressBar fraction={fraction} />;
  const content = width ? (
    <Row gap="sm">
      <Stack gap="xs" isFlexible>
        {title}
        {bar}
      </Stack>
      {amountColumns}
      {chevron}
    </Row>
  ) : (
    <Stack gap="xs" style={styles.stacked}>
      <Row gap="sm">
        {title}
        {chevron}
      </Row>
      {bar}
      {amountColumns}
    </Stack>
  );
  const style = [styles.row, { borderColor: colors.divider }];
  return onPress ? (
    <Touchable onPress={onPress} style={[style, styles.tallRow]}>
      {content}
    </Touchable>
  ) : (
    <View style={[style, { backgroundColor: colors.panel }]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  titles: { marginRight: CHEVRON_SIZE + spacing.sm },
  row: {
    justifyContent: 'center',
    borderTopWidth: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  tallRow: { minHeight: 64 },
  title: { rowGap: 0 },
  name: { flexShrink: 1 },
  chevron: { width: CHEVRON_SIZE },
  amounts: { justifyContent: 'space-between' },
  stacked: { paddingRight: spacing.sm },
  stackedAmount: { minWidth: '32%' },
  lastAmount: { flexGrow: 1 },
  amountLabel: { fontSize: 12 },
});
