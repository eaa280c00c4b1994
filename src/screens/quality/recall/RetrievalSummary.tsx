import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/controls/Text';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { DetailRow } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import type { RecallProgress } from '@/generated/api';
import type { Tone } from '@/theme/colors';

function CountRow(props: { label: string; count: number; tone?: Tone }): ReactElement {
  return (
    <DetailRow label={props.label}>
      <Text variant="smallStrong" tone={props.count > 0 ? props.tone : undefined}>
        {props.count}
      </Text>
    </DetailRow>
  );
}

export function RetrievalSummary({ progress }: { progress: RecallProgress }): ReactElement {
  const { t } = useTranslation();
  const { retrievedCount, toFetchCount, useCount, useNotReportedCount, heldCount } = progress;
  const total = retrievedCount + toFetchCount;
  return (
    <Stack gap="sm">
      <Text variant="overline">{t('recall.progress.retrieved')}</Text>
      <Row gap="sm" align="baseline" accessible>
        <Text variant="figure">{retrievedCount}</Text>
        <Text variant="heading" color="muted">
          {t('recall.progress.ofTotal', { total })}
        </Text>
      </Row>
      <ProgressBar
        fraction={total ? retrievedCount / total : 1}
        tone={toFetchCount ? 'amber' : 'green'}
        style={{ marginBottom: 4 }}
      />
      <CountRow label={t('recall.progress.toFetch')} count={toFetchCount} tone="red" />
      <CountRow label={t('recall.progress.used')} count={useCount} tone="red" />
      <CountRow label={t('recall.progress.notReported')} count={useNotReportedCount} tone="amber" />
      {heldCount > 0 && <CountRow label={t('recall.progress.held')} count={heldCount} />}
    </Stack>
  );
}
