import type { ReactElement } from 'react';

import { darkColors, type Tone } from '@/theme/colors';

import { formatSeconds } from './mediaAppearance';
import { Text } from '../controls/Text';
import { ProgressBar } from '../feedback/ProgressBar';
import { Row } from '../layout/Stack';

interface TimeProgressProps {
  positionSec: number;
  durationSec: number;
  tone: Tone;
}

export function TimeProgress({ positionSec, durationSec, tone }: TimeProgressProps): ReactElement {
  return (
    <Row>
      <Text variant="code" color="onStrip">
        {formatSeconds(positionSec)}
      </Text>
      <ProgressBar
        fraction={positionSec / durationSec}
        tone={tone}
        style={{ flex: 1, backgroundColor: darkColors.border }}
      />
      <Text variant="code" color="onStrip">
        {formatSeconds(durationSec)}
      </Text>
    </Row>
  );
}
