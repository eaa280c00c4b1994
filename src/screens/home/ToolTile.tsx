import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useCardStyle } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import type { Tone } from '@/theme/colors';
import type { Appearance } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

export interface ToolSummary {
  text: string;
  /** Set when the text calls for attention. */
  tone?: Tone;
}

interface ToolTileProps {
  appearance: Appearance;
  title: string;
  summary: ToolSummary;
  isFullWidth?: boolean;
  onPress(): void;
}

export function ToolTile({
  appearance,
  title,
  summary,
  isFullWidth,
  onPress,
}: ToolTileProps): ReactElement {
  const cardStyle = useCardStyle();
  const icon = <IconTile {...appearance} size={40} />;
  const heading = <Text variant="bodyStrong">{title}</Text>;
  const caption = (
    <Text variant={summary.tone ? 'smallStrong' : 'small'} tone={summary.tone}>
      {summary.text}
    </Text>
  );
  if (isFullWidth) {
    return (
      <Touchable onPress={onPress} style={[cardStyle, styles.tile, styles.fullWidth]}>
        {icon}
        <Stack gap="none" isFlexible>
          {heading}
          {caption}
        </Stack>
        <Icon name="chevron-right" />
      </Touchable>
    );
  }
  return (
    <Touchable onPress={onPress} style={[cardStyle, styles.tile]}>
      <Row gap="sm" isWrapping>
        {icon}
        {heading}
      </Row>
      {caption}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  fullWidth: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center' },
});
