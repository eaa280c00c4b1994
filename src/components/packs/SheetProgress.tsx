import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/theme/colors';

import { Text } from '../controls/Text';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row, Stack } from '../layout/Stack';

interface SheetProgressProps {
  label: string;
  value: number;
  total: number;
  tone: Tone;
}

export function SheetProgress({ label, value, total, tone }: SheetProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Text variant="overline">{label}</Text>
      <Row gap="sm" align="baseline">
        <Text variant="figure">{value}</Text>
        <Text variant="heading" color="muted">
          {t('count.ofTotal', { total })}
        </Text>
      </Row>
      <ProgressBar fraction={value / total} tone={tone} />
    </Stack>
  );
}
