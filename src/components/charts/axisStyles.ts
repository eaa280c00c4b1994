import type { VictoryAxisProps } from 'victory';

import { fonts } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** The `style` of a chart's two `VictoryAxis` elements. */
export function useAxisStyles(): Record<'horizontal' | 'vertical', VictoryAxisProps['style']> {
  const { colors } = useTheme();
  const tickLabels = { fontFamily: fonts.regular, fontSize: 12, fill: colors.muted, padding: 8 };
  return {
    horizontal: { axis: { stroke: colors.border }, tickLabels },
    vertical: { axis: { stroke: 'none' }, grid: { stroke: colors.divider }, tickLabels },
  };
}
