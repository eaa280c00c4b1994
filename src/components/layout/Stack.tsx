import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Children one below another. */
export function Stack({ gap = 'lg', isFlexible, style, ...props }: StackProps): ReactElement {
  const gapSize = gap === 'none' ? 0 : spacing[gap];
  return (
    <View style={[{ gap: gapSize }, isFlexible && { flex: 1, minWidth: 0 }, style]} {...props} />
  );
}

interface RowProps extends StackProps {
  align?: ViewStyle['alignItems'];
  isWrapping?: boolean;
}

/** Children side by side. */
export function Row({
  gap = 'md',
  align = 'center',
  isWrapping,
  style,
  ...props
}: RowProps): ReactElement {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <Stack
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: align, flexWrap }, style]}
      {...props}
    />
  );
}
