import type { ReactElement } from 'react';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import type { PackTrace, VerdictLevel } from '@/generated/api';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { describeVerdict } from '../packFacts';

export const VERDICT_ICONS: Record<VerdictLevel, IconName> = {
  red: 'alert-octagon',
  amber: 'alert',
  green: 'shield-check',
};

export function VerdictCard({ trace }: { trace: PackTrace }): ReactElement {
  const { level: tone, findings } = trace.verdict;
  const { fill, border } = useTheme().tones[tone];
  const { title, lines } = describeVerdict(trace);
  return (
    <Card
      role={tone === 'red' ? 'alert' : 'status'}
      style={{ backgroundColor: fill, borderColor: border, paddingVertical: spacing.md }}
    >
      <Row align={lines.length > 1 ? 'flex-start' : 'center'}>
        <Icon name={VERDICT_ICONS[tone]} tone={tone} size={28} />
        <Stack gap={lines.length > 1 ? 'sm' : 'none'} isFlexible>
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text
              key={index}
              variant={
                lines.length > 1 && findings[index]?.level === 'red' ? 'smallStrong' : 'small'
              }
              tone={tone}
            >
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}
