import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { fixedColors } from '@/theme/colors';

const GLYPH_PATH =
  'M362 332h300M362 452h300M362 572h300M232 532v104a56 56 0 0 0 56 56h448a56 56 0 0 0 56-56V532';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Rect width={1024} height={1024} rx={232} fill={fixedColors.brand} />
      <Path
        d={GLYPH_PATH}
        fill="none"
        stroke={fixedColors.white}
        strokeWidth={60}
        strokeLinecap="round"
      />
    </Svg>
  );
}
